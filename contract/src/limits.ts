/** Sizes. Text lengths count code points. */
export const limits = {
  bodyBytes: 256 * 1024,
  socketMessageBytes: 64 * 1024,
  pageSize: 20,
  largestPage: 100,
  displayName: 60,
  unit: 20,
  estateName: 80,
  buildingName: 60,
  buildings: 200,
  bulkIds: 500,
  postText: 5000,
  commentText: 1000,
  mentions: 20,
  postPhotos: 6,
  reportReason: 300,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  photoEdge: 1600,
  unusedUploads: 100,
  unusedUploadDays: 30,
  importantDays: 7,
  messageText: 4000,
  groupName: 60,
  groupMembers: 500,
  priceMinor: 10_000_000,
  spotLabel: 20,
  spotLocation: 120,
  spotDirections: 500,
  spotsPerMember: 10,
  openOffersPerMember: 50,
  openRequestsPerMember: 50,
  parkingNote: 300,
  parkingWindowDays: 90,
  parkingDaysAhead: 365,
  shortestStretchMinutes: 30,
  plate: 15,
  plateDays: 30,
  sessionDays: 90,
} as const;

/** Counted per member once signed in, since a whole building may share one address. */
export const rates = {
  signIn: { count: 1200, seconds: 600 },
  codeGuess: { count: 10, seconds: 600 },
  write: { count: 300, seconds: 60 },
  message: { count: 120, seconds: 60 },
  upload: { count: 200, seconds: 3600 },
} as const;

export type RateName = keyof typeof rates;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
