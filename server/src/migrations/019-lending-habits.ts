export const lendingHabits = `
alter table spots add column garage bytetext not null default '';
alter table spots add column "garageKey" bytetext not null default '';
alter table spots add column access bytetext check (access in ('open', 'code', 'remote'));
drop index one_owner_per_label;
create unique index one_claim_per_label on spots ("estateId", "labelKey", "garageKey") where released = 0;

create table "spotOwners" (
  "spotId" bytetext not null references spots,
  "userId" bytetext not null references users,
  since bigint not null,
  primary key ("spotId", "userId")
);
create index spots_of_owner on "spotOwners" ("userId");
insert into "spotOwners" select id, "ownerId", 0 from spots where released = 0;

create table "trustedBorrowers" (
  "spotId" bytetext not null references spots,
  "userId" bytetext not null references users,
  primary key ("spotId", "userId")
);
create index spots_that_trust on "trustedBorrowers" ("userId");

create table "unaskedOwners" (
  "userId" bytetext primary key references users
);

create table "askedOwners" (
  id bytetext primary key,
  "requestId" bytetext references "parkingRequests",
  "userId" bytetext not null references users,
  "askedAt" bigint not null
);
create index asked_for_request on "askedOwners" ("requestId");
create index asked_lately on "askedOwners" ("userId", "askedAt");

create table proposals (
  id bytetext primary key,
  "requestId" bytetext not null references "parkingRequests",
  "spotId" bytetext not null references spots,
  "ownerId" bytetext not null references users,
  "pricePerDayMinor" integer not null check ("pricePerDayMinor" > 0),
  unique ("requestId", "ownerId")
);

alter table offers add column renews integer not null default 0;
alter table offers add column "takenByLoanId" bytetext;
update offers set "takenByLoanId" = (select max(id) from loans where "offerId" = offers.id and cancelled = 0)
  where "takenById" is not null;

alter table "parkingRequests" add column "anotherCar" integer not null default 0;
alter table "parkingRequests" add column "pricePerDayMinor" integer;
alter table "parkingRequests" add column reached integer not null default 0;
alter table "parkingRequests" add column "nextWaveAt" bigint;
alter table "parkingRequests" add column "backedOutId" bytetext references users;
alter table "parkingRequests" add column "weeklyDays" integer;
alter table "parkingRequests" add column "weeklyStart" bytetext;
alter table "parkingRequests" add column "weeklyEnd" bytetext;
update "parkingRequests" set reached = 1,
  "pricePerDayMinor" = (select "pricePerDayMinor" from offers where id = "parkingRequests"."offerId")
  where "offerId" is not null;
update "parkingRequests" set reached = (select count(*) from notifications where "itemId" = "parkingRequests".id)
  where "offerId" is null;

alter table loans add column "anotherCar" integer not null default 0;
alter table loans add column "pricePerDayMinor" integer;
alter table loans add column "ownerPhone" bytetext;
alter table loans add column "borrowerPhone" bytetext;
update loans set "pricePerDayMinor" = (select "pricePerDayMinor" from offers where id = loans."offerId");
create index loans_by_request on loans ("requestId");
create index loans_with_phones on loans ("to") where "ownerPhone" is not null or "borrowerPhone" is not null;
`;
