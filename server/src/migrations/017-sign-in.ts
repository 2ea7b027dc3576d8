export const signIn = `
alter table sessions add column system bytetext;
alter table sessions add column browser bytetext;

create table "spentIdTokens" (
  hash bytetext primary key,
  "expiresAt" bigint not null
);

create table "mailedCodes" (
  id bytetext primary key,
  "addressHash" bytetext not null,
  "holderHash" bytetext not null,
  "askerHash" bytetext not null,
  kind bytetext not null check (kind in ('member', 'stranger', 'long')),
  "codeHash" bytetext not null,
  tries integer not null,
  "createdAt" bigint not null
);
create index mailed_codes_by_address on "mailedCodes" ("addressHash");

update users set "displayName" = ''
where "displayName" like '%@%' and id not in (select "userId" from memberships);
`;
