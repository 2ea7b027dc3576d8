import { greetingApi, type Newcomer } from '@estate/contract';
import { editLists } from '@/lib/api/query-client';
import { useWrite, type Write } from './useApi';

export function useGreet(): Write<typeof greetingApi.greet> {
  return useWrite(greetingApi.greet, {
    onDone: (greeting, { id }) =>
      editLists<Newcomer>(greetingApi.newcomers, (newcomers) =>
        newcomers.map((newcomer) => (newcomer.id === id ? { ...newcomer, greeting } : newcomer)),
      ),
  });
}
