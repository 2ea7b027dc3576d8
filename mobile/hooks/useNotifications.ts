import { notificationApi, type Device, type PreferenceName } from '@estate/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { editCached, keyOf } from '@/lib/api/query-client';
import { registerDevice } from '@/lib/device/push-gateway';
import { useResource, useWrite } from './useApi';

export function useUnreadNotifications(): number {
  return useResource(notificationApi.unread, {}).data?.count ?? 0;
}

export function useDevice(): UseQueryResult<Device> {
  return useQuery({
    queryKey: keyOf(notificationApi.putDevice, {}),
    queryFn: registerDevice,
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
