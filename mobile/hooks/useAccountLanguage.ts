import { accountApi, type Me } from '@estate/contract';
import { useEffect, useRef } from 'react';
import { request } from '@/lib/api/http';
import { keyOf, queryClient } from '@/lib/api/query-client';
import { deviceClock } from '@/lib/device/language';
import { languageFor, useLanguageChoice } from '@/lib/i18n/language';
import { useConnection } from '@/lib/stores/connection.store';

/** Tells the server the language and the clock for mail. It does so once a start, or two devices would take turns. */
export function useAccountLanguage(user: Me['user'] | undefined): void {
  const language = languageFor(useLanguageChoice());
  const hasNetwork = useConnection((state) => state.hasNetwork);
  const told = useRef('');
  useEffect(() => {
    const clock = deviceClock();
    const claim = `${user?.id} ${language}`;
    const isKnown = user?.language === language && user.clock === clock;
    if (!user || !hasNetwork || isKnown || told.current === claim) return;
    told.current = claim;
    request(accountApi.editMe, { language, clock }).then(
      (me) =>
        queryClient.setQueryData(keyOf(accountApi.me, {}), (old?: Me) =>
          old?.user.id === me.user.id ? { ...old, user: me.user } : old,
        ),
      () => (told.current = ''),
    );
  }, [user, language, hasNetwork]);
}
