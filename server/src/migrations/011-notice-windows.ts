export const noticeWindows = `
alter table notifications add column "from" bigint;
alter table notifications add column "to" bigint;
`;
