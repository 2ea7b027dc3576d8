export const language = `
alter table users add column language bytetext not null default 'en';
`;
