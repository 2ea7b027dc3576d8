export const votes = `
create table votes (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  title bytetext not null,
  kind bytetext not null check (kind in ('poll', 'election')),
  "maxChoices" integer not null check ("maxChoices" > 0),
  "opensAt" bigint not null,
  "closesAt" bigint not null check ("closesAt" > "opensAt"),
  announced bytetext not null check (announced in ('draft', 'open', 'closed')),
  "ballotCount" integer not null,
  abstained integer
);
create index votes_by_close on votes ("estateId", "closesAt", id);

create table "voteOptions" (
  id bytetext primary key,
  "voteId" bytetext not null references votes on delete cascade,
  position integer not null,
  label bytetext not null,
  count integer not null,
  unique ("voteId", position)
);

create table ballots (
  "voteId" bytetext not null references votes on delete cascade,
  "userId" bytetext not null references users,
  primary key ("userId", "voteId")
);
create index ballots_by_vote on ballots ("voteId");

create table "pollChoices" (
  "voteId" bytetext not null,
  "userId" bytetext not null,
  "optionId" bytetext not null,
  primary key ("userId", "voteId", "optionId"),
  foreign key ("userId", "voteId") references ballots on delete cascade
);
`;
