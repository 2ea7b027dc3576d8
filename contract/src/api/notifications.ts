import { z } from 'zod';
import { API_ROOT, endpoint } from '../endpoint';
import { id, line, pageOf, paging, time, windowSchema } from '../fields';
import { mailTopics, newsRules, preferenceNames, type NotificationKind } from '../news';
import { personSchema, standInsSchema } from './people';

/** Where the demo shows the mails that it would send. It is a page, and no endpoint. */
export const DEMO_MAILS_PATH = `${API_ROOT}/demo/mails`;

const pushSchema = z.object({
  kind: z.enum(Object.keys(newsRules) as [NotificationKind]),
  actor: personSchema.nullable(),
  /** The start of the text concerned, or a spot's label. */
  preview: z.string(),
  standIns: standInsSchema,
  /** The time that parking news is about. */
  window: windowSchema.nullable(),
  /** How many later times it is about, as when several bookings are cancelled at once. */
  moreTimes: z.int().optional(),
  /** The path in the app that opens the item. */
  link: z.string(),
});
export type Push = z.output<typeof pushSchema>;

const noticeSchema = pushSchema.extend({
  id,
  itemId: id,
  read: z.boolean(),
  /** How many others have commented, where the row stands for several comments on one post. */
  others: z.int(),
  /** The start of the post, where the row is about its comments. */
  post: z.object({ text: z.string(), standIns: standInsSchema }).optional(),
  awaitsAnswer: z.boolean(),
  /** It alerts whatever the preferences say: an important announcement, or a mention in one. */
  urgent: z.boolean(),
  createdAt: time,
});
export type Notice = z.output<typeof noticeSchema>;

const preferenceName = z.enum(preferenceNames);
const deviceSchema = z.object({
  pushToken: z.string(),
  platform: z.string(),
  prefs: z.record(preferenceName, z.boolean()),
});
export type Device = z.output<typeof deviceSchema>;

const mailTopic = z.enum(mailTopics);
const preferencesSchema = z.object({
  app: z.record(preferenceName, z.boolean()),
  mail: z.record(mailTopic, z.boolean()),
});
export type Preferences = z.output<typeof preferencesSchema>;

export const notificationApi = {
  list: endpoint('GET /notifications', 'member', {
    summary: 'The inbox, with one row for each post. What awaits an answer comes first, and then the newest',
    input: z.object(paging),
    output: pageOf(noticeSchema),
  }),
  unread: endpoint('GET /notifications/unread', 'member', {
    summary: 'How many are unread',
    output: z.object({ count: z.int() }),
  }),
  markRead: endpoint('POST /notifications/:id/read', 'member', { summary: 'Mark one as read' }),
  markAllRead: endpoint('POST /notifications/read', 'member', {
    summary: 'Mark all as read, or all that lead to one link',
    input: z.object({ link: line(1, 200).optional() }),
  }),
  putDevice: endpoint('PUT /devices', 'member', {
    summary:
      "Register this session's device. `prefs` are the person's switches in the app, and those left out stay as they are. One that changes takes its mail switch along",
    input: z.object({
      pushToken: line(1, 500),
      platform: line(1, 20),
      prefs: z.partialRecord(preferenceName, z.boolean()).default({}),
    }),
    output: deviceSchema,
  }),
  preferences: endpoint('GET /preferences', 'member', {
    summary: "The caller's switches in the app and by mail",
    output: preferencesSchema,
  }),
  setPreferences: endpoint('PATCH /preferences', 'member', {
    summary: 'Set switches. They start on, and those left out stay as they are',
    input: z.object({
      app: z.partialRecord(preferenceName, z.boolean()).default({}),
      mail: z.partialRecord(mailTopic, z.boolean()).default({}),
    }),
    output: preferencesSchema,
  }),
  visit: endpoint('PUT /visit', 'member', {
    summary: 'Say that the caller has the app in front of them, which puts off the weekly mail',
  }),
};
