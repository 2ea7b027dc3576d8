export const versions = `
alter table users add column version integer not null default 1;
alter table estates add column version integer not null default 1;
alter table phases add column version integer not null default 1;
alter table buildings add column version integer not null default 1;
alter table memberships add column version integer not null default 1;
alter table posts add column version integer not null default 1;
alter table comments add column version integer not null default 1;
alter table spots add column version integer not null default 1;
alter table offers add column version integer not null default 1;
alter table loans add column version integer not null default 1;
alter table listings add column version integer not null default 1;
alter table spaces add column version integer not null default 1;
alter table places add column version integer not null default 1;
alter table votes add column version integer not null default 1;
alter table "clientWrites" add column cancelled integer not null default 0;
`;
