export const erasedVoters = `
create table "erasedVoters" (
  "voteId" bytetext not null references votes on delete cascade,
  mark bytetext not null,
  primary key ("voteId", mark)
);
`;
