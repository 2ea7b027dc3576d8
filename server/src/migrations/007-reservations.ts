export const reservations = `
create table spaces (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  name bytetext not null,
  kind bytetext not null check (kind in ('meeting_room', 'gym', 'playground', 'other')),
  "slotMinutes" integer not null check ("slotMinutes" > 0),
  "openFrom" bytetext not null,
  "openTo" bytetext not null check ("openTo" > "openFrom"),
  "maxHoursPerWeek" integer not null check ("maxHoursPerWeek" > 0),
  bookable integer not null,
  removed integer not null
);
create index spaces_by_estate on spaces ("estateId", removed);

create table bookings (
  id bytetext primary key,
  "spaceId" bytetext not null references spaces,
  "userId" bytetext not null references users,
  start bigint not null,
  "end" bigint not null check ("end" > start),
  status bytetext not null check (status in ('confirmed', 'cancelled'))
);
create index bookings_by_space on bookings ("spaceId", status, "end");
create index bookings_by_user on bookings ("userId", start, id);
`;
