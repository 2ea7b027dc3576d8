import { reportApi, type Reply } from '@estate/contract';
import { useResource } from './useApi';
import { useResident } from './useMe';

export function useAdminWaiting(): Reply<typeof reportApi.waiting> {
  const { isAdmin } = useResident();
  return useResource(reportApi.waiting, {}, { enabled: isAdmin }).data ?? { joins: 0, reports: 0 };
}
