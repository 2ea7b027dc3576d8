import { onServerEvent } from '@/lib/api/socket';
import { formatHeadline, formatPreview } from '@/lib/i18n/alerts';
import { personalStorage } from '@/lib/session/personal-storage';
import { showBanner } from '@/lib/utils/toast';
import { randomId } from './random-id';

/** Where a push vendor plugs in. */
export interface PushGateway {
  /** This device's token, which goes to `PUT /devices`. */
  register(): Promise<string>;
  /** Calls the handler with a tapped notification's link, also one that started the app. Returns the function that stops it. */
  onOpen(handler: (link: string) => void): () => void;
}

/** Shows what the server's local sender delivers over the socket, so it works only while the app is open. */
export const pushGateway: PushGateway = {
  async register() {
    const token = (await personalStorage.getItem('pushToken')) ?? `local-${randomId()}`;
    await personalStorage.setItem('pushToken', token);
    return token;
  },

  onOpen: (handler) =>
    onServerEvent('push', (push) =>
      showBanner(formatHeadline(push), formatPreview(push), () => handler(push.link)),
    ),
};
