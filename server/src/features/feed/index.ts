import { commentApi, links, pauseApi, postApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { describeThreads, skipBlockedWriter, skipFormerWriter } from './comment-notices';
import { createComment, editComment, removeComment } from './comment-writing';
import { findComment, getComment, listComments } from './comments';
import { forecastMail } from './mail-forecast';
import { missedPosts } from './missed-posts';
import { getPause, liftPause, pausePosting } from './pauses';
import { findPost } from './post-access';
import { announcePost, forgetEvent, spreadPost } from './post-notices';
import { closeComments, createPost, editPost, removePost, resolvePost } from './post-writing';
import { getPost, listImportant, listPosts } from './posts';
import { listReactions, setReaction } from './reactions';
import { forgetReader, markPostRead, setFollowing, setGoing, setSaved } from './readers';
import { suggestTags } from './tags';
import { mentionGroup } from './writing-notices';

export const feed: Feature = {
  routes: [
    route(postApi.list, listPosts),
    route(postApi.important, listImportant),
    route(postApi.mailForecast, forecastMail),
    route(postApi.tags, suggestTags),
    route(postApi.create, createPost),
    route(postApi.get, (ctx, { id }) => getPost(ctx, id)),
    route(postApi.edit, editPost),
    route(postApi.remove, (ctx, { id }) => removePost(ctx, id)),
    route(postApi.resolve, resolvePost),
    route(postApi.close, closeComments),
    route(postApi.follow, setFollowing),
    route(postApi.save, setSaved),
    route(postApi.go, setGoing),
    route(postApi.read, markPostRead),
    route(postApi.react, (ctx, { id, kind }) => setReaction(ctx, id, kind)),
    route(postApi.unreact, (ctx, { id }) => setReaction(ctx, id, null)),
    route(postApi.reactions, listReactions),
    route(commentApi.list, listComments),
    route(commentApi.create, createComment),
    route(commentApi.get, (ctx, { id }) => getComment(ctx, id)),
    route(commentApi.edit, editComment),
    route(commentApi.remove, (ctx, { id }) => removeComment(ctx, id)),
    route(pauseApi.get, (ctx, { id }) => getPause(ctx, id)),
    route(pauseApi.set, pausePosting),
    route(pauseApi.lift, (ctx, { id }) => liftPause(ctx, id)),
  ],

  jobs: [spreadPost, announcePost, mentionGroup, forgetEvent],
  describeThreads,
  onBlock: skipBlockedWriter,
  missedSince: missedPosts,

  async onDeparture(tx, userId) {
    await forgetReader(tx, userId);
    await skipFormerWriter(tx, userId);
  },

  async onErasure({ db }, userId) {
    await db.deleteFrom('buildingMentions').where('userId', '=', userId).execute();
  },

  reportables: {
    post: {
      async describe(ctx, id) {
        const post = await findPost(ctx, id);
        return post && { authorId: post.authorId, preview: post.body, link: links.post(id), containerId: id };
      },
      remove: removePost,
    },
    comment: {
      async describe(ctx, id) {
        const comment = await findComment(ctx, id);
        if (!comment) return undefined;
        const { authorId, body, postId } = comment;
        return { authorId, preview: body, link: links.comment(postId, id), containerId: postId };
      },
      remove: removeComment,
    },
  },
};
