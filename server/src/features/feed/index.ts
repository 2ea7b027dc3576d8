import { commentApi, links, postApi } from '@estate/contract';
import { found } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readText } from '../../shared/people/stored-text';
import { createComment, editComment, findComment, removeComment } from './comment-writing';
import { describeComment, listComments } from './comments';
import { missedPosts } from './missed-posts';
import { announcePost, spreadPost } from './post-notices';
import { createPost, editPost, removePost, resolvePost } from './post-writing';
import { findPost, getPost, listImportant, listPosts } from './posts';
import { listReactions, setReaction } from './reactions';
import { suggestTags } from './tags';

export const feed: Feature = {
  routes: [
    route(postApi.list, listPosts),
    route(postApi.important, listImportant),
    route(postApi.tags, suggestTags),
    route(postApi.create, createPost),
    route(postApi.get, (ctx, { id }) => getPost(ctx, id)),
    route(postApi.edit, editPost),
    route(postApi.remove, (ctx, { id }) => removePost(ctx, id)),
    route(postApi.resolve, resolvePost),
    route(postApi.react, (ctx, { id, kind }) => setReaction(ctx, id, kind)),
    route(postApi.unreact, (ctx, { id }) => setReaction(ctx, id, null)),
    route(postApi.reactions, listReactions),
    route(commentApi.list, listComments),
    route(commentApi.create, createComment),
    route(commentApi.get, async (ctx, { id }) =>
      describeComment(found(await findComment(ctx, id)), ctx.estate),
    ),
    route(commentApi.edit, editComment),
    route(commentApi.remove, (ctx, { id }) => removeComment(ctx, id)),
  ],

  jobs: [spreadPost, announcePost],
  missedSince: missedPosts,

  reportables: {
    post: {
      async describe(ctx, id) {
        const post = await findPost(ctx, id);
        return (
          post && {
            authorId: post.authorId,
            preview: readText(post.body, ctx.estate).text,
            link: links.post(id),
            containerId: id,
          }
        );
      },
      remove: removePost,
    },
    comment: {
      async describe(ctx, id) {
        const comment = await findComment(ctx, id);
        if (!comment) return undefined;
        const { authorId, body, postId } = comment;
        return {
          authorId,
          preview: readText(body, ctx.estate).text,
          link: links.comment(postId, id),
          containerId: postId,
        };
      },
      remove: removeComment,
    },
  },
};
