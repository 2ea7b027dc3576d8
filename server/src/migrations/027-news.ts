const COMMENTS = `kind in ('comment', 'followed_comment')`;
const OF_THREAD = `from notifications as other
  where other."userId" = notifications."userId" and other."threadId" = notifications."threadId" and other.${COMMENTS}`;
const THREE_DAYS = 3 * 24 * 60 * 60 * 1000;

export const news = `
create table "spentMails" (
  id bytetext primary key,
  "spentAt" bigint not null,
  share bytetext,
  "recipientId" bytetext,
  "senderId" bytetext
);
create index spent_mails_by_time on "spentMails" ("spentAt");
insert into "spentMails" (id, "spentAt") select id, "triedAt" from deliveries where state = 'sent';

alter table deliveries add column turn bigint not null default 0;
alter table deliveries add column "isLeased" integer not null default 0;
alter table deliveries add column "expiresAt" bigint not null default 0;
update deliveries set "expiresAt" = "dueAt" + ${THREE_DAYS}, priority = case
  when priority = 0 then 0 when priority = 1 then 2 when priority = 2 then 5 when kind = 'weekly' then 8 else 4 end;
drop index deliveries_waiting;
create index deliveries_waiting on deliveries (priority, turn, "dueAt") where state = 'waiting';

alter table "mailStates" add column "dailyMailAt" bigint not null default 0;
alter table participants add column "owedSeq" integer not null default 0;
update participants set "owedSeq" = (select "lastSeq" from conversations where id = "conversationId")
  where "unreadCount" > 0 and "userId" in (select "userId" from deliveries where state = 'waiting');

alter table notifications rename column "mailLane" to "mailState";
insert into deliveries (id, "userId", kind, payload, priority, state, "dueAt", "expiresAt", tries)
  select id || '-daily', "userId", 'daily-news', payload, 7, state, "dueAt", "expiresAt", 0
  from deliveries where state = 'waiting' and kind = 'conversation-news';
update notifications set "mailState" = case
  when read = 0 and "userId" in (select "userId" from deliveries where state = 'waiting') then 'owed' end
  where "mailState" is not null;
alter table notifications add column "toldAs" bytetext;
update notifications set "toldAs" = kind where withdrawn = 1;
alter table notifications add column "moreTimes" integer not null default 0;

alter table notifications add column "firstId" bytetext;
alter table notifications add column "lastId" bytetext;
delete from notifications where ${COMMENTS} and exists (
  select 1 from blocks where "blockerId" = notifications."userId" and "blockedId" = notifications."actorId");
update notifications set
  "lastId" = "sourceId",
  "firstId" = (select coalesce(min(case when other.read = 0 then other."sourceId" end), min(other."sourceId")) ${OF_THREAD}),
  read = (select min(other.read) ${OF_THREAD})
  where ${COMMENTS} and not exists (select 1 ${OF_THREAD} and other.id > notifications.id);
delete from notifications where ${COMMENTS} and "lastId" is null;
update notifications set "sourceId" = "threadId" || ' comments' where ${COMMENTS};
`;
