export const estateAddress = `
alter table estates add column address bytetext not null default '';
`;
