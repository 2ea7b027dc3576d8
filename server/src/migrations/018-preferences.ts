const DEVICE_SWITCHES = ['posts', 'comments', 'mentions', 'messages', 'parking', 'events'];

// Switches started on, so one that is off on any of a person's devices was their choice.
const carryOver = (name: string): string => `
insert into mutes select distinct "userId", 'app', '${name}' from devices where ${name} = 0;
alter table devices drop column ${name};
`;

export const preferences = `
create table mutes (
  "userId" bytetext not null references users,
  channel bytetext not null check (channel in ('app', 'mail')),
  name bytetext not null,
  primary key ("userId", channel, name)
);
${DEVICE_SWITCHES.map(carryOver).join('')}
insert into mutes select "userId", 'mail', name from mutes where name <> 'posts';

create table "mailStates" (
  "userId" bytetext primary key references users,
  secret bytetext,
  "visitedAt" bigint not null default 0,
  "weeklyAt" bigint not null default 0,
  "adminMailAt" bigint not null default 0
);

alter table notifications add column "mailLane" bytetext;
alter table participants add column "mailedSeq" integer not null default 0;
`;
