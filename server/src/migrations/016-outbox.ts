export const outbox = `
alter table users add column email bytetext;
create unique index users_by_email on users (email);

create table deliveries (
  id bytetext primary key,
  "userId" bytetext references users,
  kind bytetext not null,
  payload bytetext not null,
  "mergeKey" bytetext unique,
  priority integer not null,
  state bytetext not null check (state in ('waiting', 'sent', 'failed')),
  "dueAt" bigint not null,
  tries integer not null,
  "triedAt" bigint,
  error bytetext
);
create index deliveries_waiting on deliveries (priority, "dueAt") where state = 'waiting';
create index deliveries_by_try on deliveries ("triedAt");
create index deliveries_by_user on deliveries ("userId");
`;
