export const clock = `
alter table users add column clock bytetext not null default '24h';
`;
