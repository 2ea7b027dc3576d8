export const feedDepth = `
alter table memberships add column "pausedUntil" bigint;
alter table memberships add column "pauseReason" bytetext;

alter table posts add column "pinnedUntil" bigint;
alter table posts add column "buildingIds" bytetext not null default '';
alter table posts add column "startsAt" bigint;
alter table posts add column "endsAt" bigint;
alter table posts add column place bytetext not null default '';
alter table posts add column "goingCount" integer not null default 0;
alter table posts add column "closedBy" bytetext check ("closedBy" in ('author', 'admin'));
alter table posts add column "latestId" bytetext;
alter table posts add column "latestAuthorId" bytetext;
alter table posts add column "latestPreview" bytetext;
update posts set "pinnedUntil" = "createdAt" + 604800000 where important = 1;
drop index posts_important;
create index posts_pinned on posts ("estateId", "pinnedUntil") where "pinnedUntil" is not null;

alter table comments add column "hasPhoto" integer not null default 0;
alter table reports add column content bytetext;

create table "postReaders" (
  "userId" bytetext not null references users,
  "postId" bytetext not null references posts on delete cascade,
  interest bytetext check (interest in ('following', 'mentioned', 'muted')),
  saved integer not null default 0,
  going integer not null default 0,
  "readUpTo" bytetext,
  primary key ("userId", "postId")
);
create index readers_by_post on "postReaders" ("postId");
create index saved_posts on "postReaders" ("userId", "postId") where saved = 1;
insert into "postReaders" ("userId", "postId", interest, "readUpTo")
  select "authorId", "postId", 'following', (select max(id) from comments own where own."postId" = comments."postId")
  from comments where deleted = 0 group by "authorId", "postId";
insert into "postReaders" ("userId", "postId", "readUpTo")
  select "authorId", id, (select max(id) from comments where "postId" = posts.id) from posts where "commentCount" > 0
  on conflict do nothing;
insert into "postReaders" ("userId", "postId", "readUpTo")
  select "userId", "postId", (select max(id) from comments where "postId" = "postMentions"."postId") from "postMentions" where true
  on conflict do nothing;

create table "postBuildings" (
  "postId" bytetext not null references posts on delete cascade,
  "buildingId" bytetext not null,
  primary key ("buildingId", "postId")
);
create index buildings_by_post on "postBuildings" ("postId");
insert into "postBuildings" ("postId", "buildingId")
  select posts.id, "buildingId" from posts
  join memberships on memberships."userId" = posts."authorId" and memberships."estateId" = posts."estateId"
  where "buildingId" is not null;

create table "buildingMentions" (
  id bytetext primary key,
  "userId" bytetext not null references users
);
create index building_mentions_by_user on "buildingMentions" ("userId", id);

alter table notifications add column "threadId" bytetext;
alter table notifications add column "awaitsAnswer" integer not null default 0;
alter table notifications add column urgent integer not null default 0;
alter table notifications add column withdrawn integer not null default 0;
update notifications set "threadId" = "itemId" where kind in ('mention', 'reply', 'comment', 'announcement');
update notifications set "sourceId" = "sourceId" || ' important', urgent = 1 where kind = 'announcement';
update notifications set "awaitsAnswer" = 1
  where kind in ('parking_asked', 'parking_more_time') and "itemId" in (select id from "parkingRequests" where status = 'open');
create index inbox_threads on notifications ("userId", "threadId", id);
create index inbox_awaiting on notifications ("userId", id) where "awaitsAnswer" = 1;
`;
