import { chatApi, greetingApi, groupApi } from '@estate/contract';
import type { Cast } from './residents';
import type { Actor, Stage } from './stage';

/** Each speaker has read all that came before their own message. */
async function converse(stage: Stage, id: string, turns: [hoursAgo: number, Actor, string][]): Promise<void> {
  for (const [hours, speaker, body] of turns) {
    stage.rewind({ hours });
    await speaker.call(chatApi.markRead, { id });
    await speaker.call(chatApi.send, { id, body });
  }
}

async function gardenGroup(stage: Stage, { marta, anna, jiri, lucja, tomas, priya }: Cast): Promise<void> {
  stage.rewind({ days: 3 });
  const memberIds = [marta, anna, jiri, tomas].map(({ id }) => id);
  const { id } = await lucja.call(chatApi.open, { name: 'Courtyard gardeners', memberIds });
  await converse(stage, id, [
    [71, lucja, 'The board has agreed to two raised beds by the bike shed. Who wants to help build them?'],
    [70, jiri, 'Count me in. I can bring a drill and a saw.'],
    [69, tomas, 'I am away for the next month, sorry. Good luck!'],
  ]);
  await tomas.call(groupApi.remove, { id, userId: tomas.id });

  stage.rewind({ hours: 6 });
  await anna.call(groupApi.add, { id, userIds: [priya.id] });
  await converse(stage, id, [
    [5.8, anna, 'Priya has just moved in, and grows chillies.'],
    [5, priya, 'Hello all! I have more seedlings than windowsills.'],
    [4, marta, 'The timber is ordered. Shall we say Saturday at ten?'],
    [2, lucja, 'Saturday it is. I will bring cake.'],
  ]);
}

async function parcelChat(stage: Stage, { marta, jiri }: Cast): Promise<void> {
  stage.rewind({ hours: 28 });
  const { id } = await jiri.call(chatApi.open, { memberIds: [marta.id] });
  await converse(stage, id, [
    [27, jiri, 'Hi Marta, the courier left a parcel for you with me.'],
    [26, marta, 'Thank you! Can I fetch it tomorrow evening?'],
    [3, jiri, 'Of course. I am home from six.'],
  ]);
}

export async function sampleChats(stage: Stage, cast: Cast): Promise<void> {
  stage.rewind({ days: 3.5 });
  await cast.anna.call(greetingApi.greet, { id: cast.priya.id });
  await gardenGroup(stage, cast);
  await parcelChat(stage, cast);
}
