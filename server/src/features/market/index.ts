import { links, listingApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { storeText } from '../../shared/people/stored-text';
import { findListing, getListing, listListings } from './listings';
import { createListing, editListing, markListing, removeListing, withdrawListings } from './selling';

export const market: Feature = {
  routes: [
    route(listingApi.list, listListings),
    route(listingApi.create, createListing),
    route(listingApi.get, (ctx, { id }) => getListing(ctx, id)),
    route(listingApi.edit, editListing),
    route(listingApi.mark, markListing),
    route(listingApi.remove, (ctx, { id }) => removeListing(ctx, id)),
  ],

  reportables: {
    listing: {
      async describe(ctx, id) {
        const listing = await findListing(ctx, id);
        return (
          listing && {
            authorId: listing.sellerId,
            preview: storeText({ text: `${listing.title}\n${listing.description}`, mentions: [] }),
            link: links.listing(id),
            containerId: id,
          }
        );
      },
      remove: removeListing,
    },
  },

  chatSubjects: {
    listing: {
      async describe(ctx, id) {
        const listing = await findListing(ctx, id);
        return listing && { title: listing.title, ownerId: listing.sellerId };
      },
    },
  },

  onDeparture: (tx, userId) => withdrawListings(tx, 'sellerId', userId),
};
