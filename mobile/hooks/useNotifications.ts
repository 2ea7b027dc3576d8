import { notificationApi, type Device, type PreferenceName } from '@estate/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';
import { request } from '@/lib/api/http';
import { editCached, keyOf } from '@/lib/api/query-client';
import { pushGateway } from '@/lib/device/push-gateway';
import { useResource, useWrite } from './useApi';

export function useUnreadNotifications(): number {
  return useResource(notificationApi.unread, {}).data?.count ?? 0;
}

/** Registers this device for pushes, and gives its preferences. Registering again changes nothing. */
export function useDevice(): UseQueryResult<Device> {
  return useQuery({
    queryKey: keyOf(notificationApi.putDevice, {}),
    queryFn: async () =>
      request(notificationApi.putDevice, { pushToken: await pushGateway.register(), platform: Platform.OS }),
    staleTime: Infinity,
  });
}

/** One of the device's switches. It moves at once, and moves back if the server did not take the change. */
export function usePreference(
  { pushToken, platform, prefs }: Device,
  name: PreferenceName,
): { value: boolean; onChange(value: boolean): unknown } {
  const save = useWrite(notificationApi.putDevice, {
    refreshes: [],
    // Only this switch, since the replies to two may arrive in either order.
    onDone: (saved) =>
      editCached<Device>(keyOf(notificationApi.putDevice), (device) => ({
        ...device,
        prefs: { ...device.prefs, [name]: saved.prefs[name] },
      })),
  });
  const [wanted, setWanted] = useState(prefs[name]);
  return {
    value: save.pending ? wanted : prefs[name],
    onChange(value) {
      if (save.pending) return;
      setWanted(value);
      return save.run({ pushToken, platform, prefs: { [name]: value } });
    },
  };
}
