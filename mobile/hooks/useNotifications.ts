import {
  HOUR,
  notificationApi,
  type MailTopic,
  type PreferenceName,
  type Preferences,
} from '@estate/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { request } from '@/lib/api/http';
import { editCached, keyOf } from '@/lib/api/query-client';
import { registerDevice } from '@/lib/device/push-gateway';
import { useResource, useWrite } from './useApi';

export function useUnreadNotifications(): number {
  return useResource(notificationApi.unread, {}).data?.count ?? 0;
}

/** Registers this device for pushes, once a start. A try that fails is repeated with the next check. */
export function useDeviceRegistration(): void {
  useQuery({ queryKey: keyOf(notificationApi.putDevice, {}), queryFn: registerDevice, staleTime: Infinity });
}

export interface Preference {
  channel: keyof Preferences;
  name: PreferenceName | MailTopic;
  isOn: boolean;
}

/** One of the person's switches. It moves at once, and moves back if the server did not take the change. */
export function usePreference({ channel, name, isOn }: Preference): {
  value: boolean;
  onChange(value: boolean): unknown;
} {
  const save = useWrite(notificationApi.setPreferences, {
    // Only this switch, since the replies to two may arrive in either order.
    onDone: (_reply, changes) =>
      editCached<Preferences>(keyOf(notificationApi.preferences), (before) => ({
        ...before,
        [channel]: { ...before[channel], ...changes[channel] },
      })),
  });
  const [wanted, setWanted] = useState(isOn);
  return {
    value: save.pending ? wanted : isOn,
    onChange(value) {
      if (save.pending) return;
      setWanted(value);
      return save.run({ [channel]: { [name]: value } });
    },
  };
}

/** Tells the server, at most hourly, that the app is in front of its user. That puts off their weekly mail. */
export function useVisitReports(): void {
  useEffect(() => {
    let reportedAt = 0;
    function report(): void {
      if (AppState.currentState !== 'active' || Date.now() < reportedAt + HOUR) return;
      // Offline, the next return to the app tries again.
      request(notificationApi.visit, {}).then(
        () => (reportedAt = Date.now()),
        () => {},
      );
    }
    report();
    const returns = AppState.addEventListener('change', report);
    return () => returns.remove();
  }, []);
}
