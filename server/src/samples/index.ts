import { SAMPLE_ESTATE } from '../features/accounts/sample-residents';
import { newContext, transact, type Services } from '../platform/context';
import { readMeta, writeMeta } from '../platform/database/migrate';
import { RateLimiter } from '../platform/rate-limiter';
import { giveSampleAddresses } from './addresses';
import { sampleChats } from './chats';
import { sampleFeed } from './feed';
import { sampleMarket } from './market';
import { sampleParking } from './parking';
import { samplePlaces } from './places';
import { sampleReservations } from './reservations';
import { foundSampleEstate } from './residents';
import { Stage } from './stage';
import { sampleStructure } from './structure';
import { sampleVotes } from './votes';

const scenes = [
  sampleFeed,
  sampleParking,
  sampleStructure,
  sampleChats,
  sampleMarket,
  sampleReservations,
  samplePlaces,
  sampleVotes,
];

/** Makes the demo's estate on the first start, whole or not at all. */
export async function addSampleEstate(services: Services): Promise<void> {
  if (await readMeta(services.engine.db, SAMPLE_ESTATE)) return;
  await transact(newContext({ ...services, limiter: new RateLimiter(false) }), async (tx) => {
    // Of two processes that start together, only one writes this row.
    const claim = await tx.db
      .insertInto('meta')
      .values({ name: SAMPLE_ESTATE, value: '' })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (claim.numInsertedOrUpdatedRows === 0n) return;

    const stage = new Stage(tx);
    const { estateId, cast } = await foundSampleEstate(stage);
    for (const scene of scenes) await scene(stage, cast);
    await giveSampleAddresses(tx, cast);
    await writeMeta(tx.db, SAMPLE_ESTATE, estateId);
    await tx.db.deleteFrom('sessions').execute();
  });
}
