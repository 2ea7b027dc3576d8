export const market = `
create table listings (
  id bytetext primary key,
  "estateId" bytetext not null references estates,
  "sellerId" bytetext not null references users,
  status bytetext not null check (status in ('active', 'reserved', 'sold', 'removed')),
  "priceMinor" integer not null check ("priceMinor" >= 0),
  negotiable integer not null,
  "createdAt" bigint not null,
  category bytetext not null,
  title bytetext not null,
  description bytetext not null
);
create index listings_newest on listings ("estateId", id) where status <> 'removed';
create index listings_by_status on listings ("estateId", status, id);
create index listings_by_seller on listings ("sellerId", "estateId");
`;
