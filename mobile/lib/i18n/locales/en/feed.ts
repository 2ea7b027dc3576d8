export const feed = {
  newPost: 'New post',
  searchLabel: 'Search by hashtag',
  searchPlaceholder: 'Search #hashtags',
  filters: 'Filter posts',
  tagSuggestions: 'Suggested hashtags',
  all: 'All',
  mentionsMe: 'Mentions me',
  categories: {
    general: 'General',
    help: 'Help',
    lost_found: 'Lost & found',
    event: 'Event',
    announcement: 'Announcement',
  },
  empty: 'No posts yet — write the first one',
  writeFirst: 'Write a post',
  noMatches: 'No posts match',
  clearFilters: 'Clear filters',
  newPosts: 'New posts',
  post: 'Post',
  important: 'Important',
  resolved: 'Resolved',
  edited: 'Edited',
  editedByAdmin: 'Edited by an admin',
  markResolved: 'Mark as resolved',
  markUnresolved: 'Mark as not resolved',
  deleteTitle: 'Delete this post?',
  deleteBody: 'Its comments and photos go with it.',
  deleted: 'Post deleted',
  reactions: { like: 'Like', love: 'Love', laugh: 'Laugh', wow: 'Wow' },
  reactionCount: '{{name}}, {{count}}',
  whoReacted: 'Who reacted',
  noReactions: 'No reactions yet',
  commentCount_one: '{{count}} comment',
  commentCount_other: '{{count}} comments',
} as const;

export const editor = {
  editTitle: 'Edit post',
  text: 'Post text',
  placeholder: 'What would you like to tell your neighbours? Use @ to mention someone and # for a tag.',
  category: 'Category',
  important: 'Mark as important',
  importantHint: 'Notifies everyone, and stays above the Feed for 7 days.',
  post: 'Post',
} as const;

export const comments = {
  title: 'Comments',
  empty: 'No comments yet. Start the conversation.',
  field: 'Write a comment',
  send: 'Send comment',
  one: 'Comment',
  replyTo: 'Reply to {{name}}',
  replyingTo: 'Replying to {{name}}',
  editing: 'Editing a comment',
  actions: 'Comment actions',
  deleted: 'This comment was deleted',
  hidden: 'A comment from someone you blocked',
  deleteTitle: 'Delete this comment?',
} as const;

export const mentions = {
  suggestions: 'Neighbours to mention',
  joined: 'joined {{month}}',
  dateFormat: 'D MMM YYYY',
  joinedOn: 'joined {{day}}',
  joinedInTurn: 'joined {{day}}, no. {{turn}}',
  notStored: 'Your neighbours’ names are not on this device yet. Connect to mention someone.',
  tooMany: 'You can mention at most {{count}} people',
} as const;

export const photos = {
  label: 'Photos',
  add: 'Add photos',
  room: '{{count}} of {{most}}',
  numbered: 'Photo {{number}} of {{count}}',
  remove: 'Remove photo {{number}}',
  retry: 'Upload photo {{number}} again',
  preparing: 'Preparing a photo',
  uploading: 'Uploading photo {{number}}',
  tooMany: 'Only {{count}} photos fit, so the rest were left out',
  unreadable: 'A file could not be read as a picture. Save it as JPEG and try again',
  missing: 'No longer on this device',
  missingOnSend: 'A photo is no longer on this device. Remove it, and add it again if you wish',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  previous: 'Previous photo',
  next: 'Next photo',
} as const;

export const neighbour = {
  title: 'Neighbour',
  message: 'Message',
  posts: 'Posts',
  noPosts: 'No posts yet',
  postsHidden: 'Hidden while they are blocked',
  left: 'No longer lives here',
  block: 'Block',
  unblock: 'Unblock',
  blockTitle: 'Block {{name}}?',
  blockBody:
    'You will not see their posts, comments or mentions, and neither of you can message the other or ask for a spot. Announcements still show. They are not notified.',
  blocked: 'You have blocked this neighbour.',
  nameInUse:
    'A neighbour already has this name. Add an initial or a nickname, so that people can tell you apart.',
  changeName: 'Change name',
} as const;

export const report = {
  action: 'Report',
  title: 'Report to the admins',
  body: 'The admins see what you reported and your name. The author is not told, unless they are an admin.',
  reason: 'What is wrong? (optional)',
  send: 'Send report',
  sent: 'Reported to the admins',
} as const;
