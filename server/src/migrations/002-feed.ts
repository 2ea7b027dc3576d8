export const feed = `
create table posts (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "authorId" bytetext not null references users,
  category bytetext not null check (category in ('general', 'help', 'lost_found', 'event', 'announcement')),
  important integer not null,
  resolved integer not null,
  revision integer not null,
  "photoCount" integer not null,
  "commentCount" integer not null check ("commentCount" >= 0),
  "like" integer not null check ("like" >= 0),
  love integer not null check (love >= 0),
  laugh integer not null check (laugh >= 0),
  wow integer not null check (wow >= 0),
  "createdAt" bigint not null,
  "editedAt" bigint,
  "editedByAdmin" integer not null,
  hashtags bytetext not null,
  body bytetext not null
);
create index posts_newest on posts ("estateId", id);
create index posts_by_category on posts ("estateId", category, id);
create index posts_by_author on posts ("authorId", "estateId", id);
create index posts_important on posts ("estateId", "createdAt") where important = 1;

create table "postTags" (
  "estateId" bytetext not null references estates,
  key bytetext not null,
  "postId" bytetext not null references posts on delete cascade,
  tag bytetext not null,
  primary key ("estateId", key, "postId")
);
create index tags_by_post on "postTags" ("postId");

create table "estateTags" (
  "estateId" bytetext not null references estates,
  key bytetext not null,
  tag bytetext not null,
  uses integer not null,
  primary key ("estateId", key)
);

create table "postMentions" (
  "estateId" bytetext not null references estates,
  "userId" bytetext not null references users,
  "postId" bytetext not null references posts on delete cascade,
  primary key ("userId", "estateId", "postId")
);
create index mentions_by_post on "postMentions" ("postId");

create table reactions (
  "postId" bytetext not null references posts on delete cascade,
  "userId" bytetext not null references users,
  kind bytetext not null check (kind in ('like', 'love', 'laugh', 'wow')),
  primary key ("userId", "postId")
);
create index reactions_by_post on reactions ("postId", "userId");

create table comments (
  id bytetext primary key,
  "postId" bytetext not null references posts on delete cascade,
  "threadId" bytetext not null,
  "authorId" bytetext not null references users,
  deleted integer not null,
  "createdAt" bigint not null,
  "editedAt" bigint,
  "editedByAdmin" integer not null,
  body bytetext not null
);
create index comments_in_order on comments ("postId", "threadId", id);

create table reports (
  "estateId" bytetext not null references estates,
  "itemId" bytetext not null,
  "reporterId" bytetext not null references users,
  kind bytetext not null,
  "containerId" bytetext not null,
  reason bytetext not null,
  "createdAt" bigint not null,
  primary key ("estateId", "itemId", "reporterId")
);

create table notifications (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "userId" bytetext not null references users,
  "sourceId" bytetext not null,
  "itemId" bytetext not null,
  kind bytetext not null,
  "actorId" bytetext references users,
  blockable integer not null,
  read integer not null,
  "createdAt" bigint not null,
  link bytetext not null,
  preview bytetext not null,
  unique ("sourceId", "userId")
);
create index inbox on notifications ("userId", id);
create index inbox_unread on notifications ("userId") where read = 0;
create index notifications_by_item on notifications ("itemId");

create table devices (
  "sessionId" bytetext primary key references sessions on delete cascade,
  "userId" bytetext not null references users,
  "estateId" bytetext not null references estates,
  "pushToken" bytetext not null unique,
  platform bytetext not null,
  posts integer not null,
  comments integer not null,
  mentions integer not null,
  messages integer not null,
  parking integer not null,
  events integer not null
);
create index devices_by_user on devices ("estateId", "userId");
`;
