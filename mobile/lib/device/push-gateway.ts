import { notificationApi, type Device } from '@estate/contract';
import { AppState, Platform } from 'react-native';
import { request } from '@/lib/api/http';
import { onServerEvent } from '@/lib/api/socket';
import { formatHeadline, formatPreview } from '@/lib/i18n/alerts';
import { personalStorage } from '@/lib/session/personal-storage';
import { showBanner } from '@/lib/utils/toast';
import { notifier } from './notifier';
import { randomId } from './random-id';

/** Where a push vendor plugs in. */
export interface PushGateway {
  /** This device's token, which goes to `PUT /devices`. */
  register(): Promise<string>;
  /** Calls the handler with a tapped notification's link, also one that started the app. Returns the function that stops it. */
  onOpen(handler: (link: string) => void): () => void;
}

/** The server's local sender delivers over the socket. What the device raises by itself opens the same way. */
export const pushGateway: PushGateway = {
  async register() {
    const token = (await personalStorage.getItem('pushToken')) ?? `local-${randomId()}`;
    await personalStorage.setItem('pushToken', token);
    return token;
  },

  onOpen(handler) {
    const stops = [
      notifier.onOpen(handler),
      onServerEvent('push', (push) => {
        if (AppState.currentState !== 'background')
          showBanner(formatHeadline(push), formatPreview(push), () => handler(push.link));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

/** Registers this device for pushes, and gives its preferences. Registering again changes nothing. */
export async function registerDevice(): Promise<Device> {
  return request(notificationApi.putDevice, {
    pushToken: await pushGateway.register(),
    platform: Platform.OS,
  });
}
