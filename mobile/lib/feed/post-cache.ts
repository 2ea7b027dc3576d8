import { cache } from '@/lib/api/query-client';
import { PostCache } from '@/lib/live/post-events';

export const { cachedPost, patchPost, replacePost, dropPost } = new PostCache(cache);
