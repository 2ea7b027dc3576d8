import { notificationApi, type Device } from '@estate/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { request } from '@/lib/api/http';
import { keyOf } from '@/lib/api/query-client';
import { pushGateway } from '@/lib/device/push-gateway';
import { useResource } from './useApi';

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
