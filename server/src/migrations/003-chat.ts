export const chat = `
create table conversations (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  kind bytetext not null check (kind in ('direct', 'group')),
  name bytetext,
  "creatorId" bytetext not null references users,
  "inviteeId" bytetext references users,
  "directKey" bytetext,
  "subjectKind" bytetext,
  "subjectId" bytetext,
  "subjectTitle" bytetext,
  "lastSeq" integer not null,
  "activeAt" bigint not null,
  unique ("estateId", "directKey")
);
create index conversations_by_subject on conversations ("subjectId");

create table participants (
  "conversationId" bytetext not null references conversations,
  "userId" bytetext not null references users,
  "firstSeq" integer not null,
  "readSeq" integer not null,
  "unreadCount" integer not null,
  primary key ("conversationId", "userId")
);
create index participants_by_user on participants ("userId");

create table messages (
  "conversationId" bytetext not null references conversations,
  seq integer not null,
  id bytetext not null,
  "authorId" bytetext not null references users,
  "clientId" bytetext,
  event bytetext check (event in ('joined', 'left')),
  "sentAt" bigint not null,
  body bytetext not null,
  primary key ("conversationId", seq),
  unique ("conversationId", "authorId", "clientId")
);
create index system_lines on messages ("conversationId", seq) where event is not null;
`;
