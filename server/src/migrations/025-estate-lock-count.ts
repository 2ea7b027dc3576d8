export const estateLockCount = `
alter table estates add column "lockCount" bigint not null default 0;
`;
