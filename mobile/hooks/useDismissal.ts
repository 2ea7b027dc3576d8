import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';
import { personalStorage } from '@/lib/session/personal-storage';

/** For a suggestion that stays away once this person has closed it on this device. */
export function useDismissal(name: string): { isShown: boolean; dismiss(): Promise<void> } {
  const key = `dismissed-${name}`;
  const { data } = useQuery({
    queryKey: [key],
    queryFn: () => personalStorage.getItem(key),
    meta: { transient: true },
  });
  return {
    isShown: data === null,
    async dismiss() {
      await personalStorage.setItem(key, 'yes');
      queryClient.setQueryData([key], 'yes');
    },
  };
}
