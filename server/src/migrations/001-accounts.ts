export const accounts = `
create table users (
  id bytetext primary key,
  "authSubject" bytetext unique,
  "displayName" bytetext not null,
  "photoUrl" bytetext,
  "createdAt" bigint not null
);

create table sessions (
  id bytetext primary key,
  "tokenHash" bytetext not null unique,
  "userId" bytetext not null references users,
  "expiresAt" bigint not null
);
create index sessions_by_user on sessions ("userId");

create table "setupCodes" (
  "codeHash" bytetext primary key,
  "createdAt" bigint not null
);

create table estates (
  id bytetext primary key,
  name bytetext not null,
  "joinCode" bytetext not null unique,
  "timeZone" bytetext not null,
  currency bytetext not null,
  "currencyDigits" integer not null,
  lat double precision not null,
  lng double precision not null,
  contacts bytetext not null,
  "directoryStamp" bytetext not null,
  "createdAt" bigint not null
);

create table phases (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  name bytetext not null,
  description bytetext not null
);
create index phases_by_estate on phases ("estateId");

create table buildings (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "phaseId" bytetext references phases,
  name bytetext not null
);
create index buildings_by_estate on buildings ("estateId");

create table memberships (
  id bytetext primary key,
  "userId" bytetext not null references users,
  "estateId" bytetext not null references estates,
  "buildingId" bytetext references buildings on delete set null,
  unit bytetext not null,
  role bytetext not null check (role in ('resident', 'admin')),
  status bytetext not null check (status in ('pending', 'active', 'rejected', 'left')),
  "requestedAt" bigint not null,
  "joinedAt" bigint,
  "nameOnLeaving" bytetext,
  unique ("userId", "estateId")
);
create unique index one_estate_at_a_time on memberships ("userId") where status in ('pending', 'active');
create index memberships_by_estate on memberships ("estateId", status, role);

create table blocks (
  "blockerId" bytetext not null references users,
  "blockedId" bytetext not null references users,
  primary key ("blockerId", "blockedId"),
  check ("blockerId" <> "blockedId")
);
create index blocks_by_blocked on blocks ("blockedId");

create table uploads (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "ownerId" bytetext not null references users,
  "itemId" bytetext,
  position integer not null,
  width integer not null,
  height integer not null,
  placeholder bytetext not null,
  discarded integer not null,
  "createdAt" bigint not null
);
create index uploads_by_item on uploads ("itemId", "ownerId");

create table "clientWrites" (
  "userId" bytetext not null references users,
  kind bytetext not null,
  "clientId" bytetext not null,
  "resultId" bytetext not null,
  primary key ("userId", kind, "clientId")
);

create table jobs (
  id bytetext primary key,
  "estateId" bytetext references estates,
  kind bytetext not null,
  payload bytetext not null,
  "runAt" bigint not null,
  failures integer not null
);
create index jobs_by_time on jobs ("runAt", id);
`;
