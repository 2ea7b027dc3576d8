export const parking = `
create table spots (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "ownerId" bytetext not null references users,
  label bytetext not null,
  "labelKey" bytetext not null,
  released integer not null,
  location bytetext not null,
  covered integer not null,
  charger integer not null,
  accessible integer not null,
  "heightLimitCm" integer,
  directions bytetext not null
);
create unique index one_owner_per_label on spots ("estateId", "labelKey") where released = 0;
create index spots_by_label on spots ("estateId", "labelKey");
create index spots_by_owner on spots ("ownerId");

create table offers (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "spotId" bytetext not null references spots,
  "ownerId" bytetext not null references users,
  "from" bigint not null,
  "to" bigint not null check ("to" > "from"),
  "pricePerDayMinor" integer check ("pricePerDayMinor" > 0),
  shared integer not null,
  instant integer not null,
  "weeklyDays" integer,
  "weeklyStart" bytetext,
  "weeklyEnd" bytetext,
  "forOneLoan" integer not null,
  withdrawn integer not null,
  "takenById" bytetext references users
);
create index offers_current on offers ("estateId", withdrawn, "to");
create index offers_by_spot on offers ("spotId", "to");
create index offers_by_owner on offers ("ownerId", "to");

create table "weeklyWindows" (
  "offerId" bytetext not null references offers,
  date bytetext not null,
  "from" bigint not null,
  "to" bigint not null check ("to" > "from"),
  skipped integer not null,
  primary key ("offerId", "to")
);

create table "parkingRequests" (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "requesterId" bytetext not null references users,
  "offerId" bytetext references offers,
  "from" bigint not null,
  "to" bigint not null check ("to" > "from"),
  note bytetext not null,
  status bytetext not null check (status in ('open', 'fulfilled', 'withdrawn', 'declined')),
  "extendsLoanId" bytetext,
  "loanId" bytetext
);
create index requests_current on "parkingRequests" ("estateId", status, "to");
create index requests_by_offer on "parkingRequests" ("offerId", status);
create index requests_by_requester on "parkingRequests" ("requesterId", status, "to");

create table loans (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "spotId" bytetext not null references spots,
  "offerId" bytetext not null references offers,
  "requestId" bytetext not null references "parkingRequests",
  "ownerId" bytetext not null references users,
  "borrowerId" bytetext not null references users check ("borrowerId" <> "ownerId"),
  "from" bigint not null,
  "to" bigint not null check ("to" >= "from"),
  cancelled integer not null,
  thanked integer not null,
  plate bytetext
);
create index loans_by_spot on loans ("spotId", cancelled, "to", "from");
create index loans_by_offer on loans ("offerId");
create index loans_by_owner on loans ("ownerId", "to");
create index loans_by_borrower on loans ("borrowerId", "to");
create index loans_with_plates on loans ("to") where plate is not null;
`;
