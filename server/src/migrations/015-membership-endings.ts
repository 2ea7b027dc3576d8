export const membershipEndings = `
alter table memberships add column "endedBy" bytetext;
alter table memberships add column "removedAt" bigint;
`;
