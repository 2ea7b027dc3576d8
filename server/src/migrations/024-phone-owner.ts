export const phoneOwner = `
alter table loans add column "phoneOwnerId" bytetext references users;
update loans set "phoneOwnerId" = "ownerId" where "ownerPhone" is not null;
`;
