// Every request for a code now has a row, which stays after the code is used. Codes that are live stay so.
export const codeShares = `
alter table "mailedCodes" rename to "oldMailedCodes";
drop index mailed_codes_by_address;

create table "mailedCodes" (
  id bytetext constraint mailed_codes_key primary key,
  "addressHash" bytetext not null,
  "holderHash" bytetext not null,
  "askerHash" bytetext not null,
  share bytetext not null check (share in ('anyone', 'invited', 'member', 'none')),
  mails integer not null,
  kind bytetext not null check (kind in ('usual', 'spare', 'unsent')),
  "codeHash" bytetext not null,
  tries integer not null,
  "isUsed" integer not null,
  "createdAt" bigint not null,
  "expiresAt" bigint not null
);
create index mailed_codes_by_address on "mailedCodes" ("addressHash", kind);
create index mailed_codes_by_asker on "mailedCodes" ("askerHash", "createdAt");
create index mailed_codes_by_share on "mailedCodes" (share, "createdAt");
create index mailed_codes_by_kind on "mailedCodes" (kind, "createdAt");

insert into "mailedCodes"
select id, "addressHash", "holderHash", '', 'none', 1, case kind when 'long' then 'spare' else 'usual' end,
  "codeHash", tries, 0, "createdAt", "createdAt" + 600000
from "oldMailedCodes";
drop table "oldMailedCodes";
`;
