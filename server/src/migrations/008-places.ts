export const places = `
create table places (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "creatorId" bytetext not null references users,
  name bytetext not null,
  category bytetext not null check (category in ('shop', 'clinic', 'school', 'other')),
  lat double precision not null,
  lng double precision not null,
  "ratingSum" integer not null,
  "ratingCount" integer not null
);
create index places_by_estate on places ("estateId");

create table ratings (
  "placeId" bytetext not null references places on delete cascade,
  "userId" bytetext not null references users,
  stars integer not null check (stars between 1 and 5),
  primary key ("placeId", "userId")
);
create index ratings_by_user on ratings ("userId");
`;
