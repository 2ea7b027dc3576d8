export const greetings = `
create table greetings (
  "conversationId" bytetext primary key references conversations,
  "estateId" bytetext not null references estates,
  "fromId" bytetext not null references users,
  "toId" bytetext not null references users,
  "createdAt" bigint not null
);
create index greetings_by_sender on greetings ("fromId", "toId");
create index greetings_by_recipient on greetings ("toId", "fromId");
`;
