import { startMailServer } from './mail-server';
import { afterThisFile, startServer } from './server';

export const ORIGIN = 'https://estate.example';

/** A server with a real mail server, and an estate in which everyone has an address and has been in the app. */
export async function mailedEstate({ now = undefined, env = {} } = {}) {
  const box = await startMailServer();
  afterThisFile(box.close);
  const server = await startServer({
    now,
    env: { ...box.env, PUBLIC_URL: ORIGIN, MAIL_PER_MINUTE: '1000', ...env },
  });
  const estate = await server.foundEstate();

  async function giveAddress(person, email = `${person.id}@example.org`) {
    await server.services.engine.db.updateTable('users').set({ email }).where('id', '=', person.id).execute();
    const mails = () => box.to(email);
    return { ...person, mails, subjects: () => mails().map(({ subject }) => subject) };
  }
  const add = async (name) => giveAddress(await estate.add(name));

  /** Moves the clock, and sends what is then due. */
  async function after(time) {
    await server.settle();
    await server.moveClock(time);
    await server.services.outbox.sendDue();
  }

  /** A mail's link, on the test's server. */
  const locally = (url) => url.replace(ORIGIN, server.url);

  const [anna, jiri] = [await add('Anna'), await add('Jiří')];
  return { box, server, estate, add, giveAddress, after, locally, anna, jiri };
}

export const linksIn = ({ text }) => text.match(/https?:\S+/g);
