export const cleanUpIndexes = `
create index notifications_by_actor on notifications ("actorId", kind);
create index client_writes_by_age on "clientWrites" ("resultId");
create index uploads_by_owner on uploads ("ownerId", "createdAt");
`;
