import { MINUTE, postApi } from '@estate/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useResource } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { formatNumber } from '@/lib/i18n/format';

interface MailForecastProps {
  buildingIds: string[];
  authorId?: string;
}

/** Says whom an important announcement will reach by mail. Without a fresh answer, it says nothing. */
export function MailForecast({ buildingIds, authorId }: MailForecastProps): ReactNode {
  const { t } = useTranslation();
  const { data, isFetchedAfterMount, isError } = useResource(
    postApi.mailForecast,
    { buildingIds: buildingIds.join(',') || undefined, authorId },
    { transient: true, staleTime: 0, refetchInterval: MINUTE / 4 },
  );
  if (!isFetchedAfterMount || isError || !data?.forecast?.audience) return null;

  const { audience, today, later } = data.forecast;
  const unmailed = audience - today - later;
  const numbers = {
    audience: formatNumber(audience),
    today: formatNumber(today),
    later: formatNumber(later),
    unmailed: formatNumber(unmailed),
  };
  const lines = [
    today > 0 && t('editor.mailed.today', numbers),
    today === 0 && later > 0 && t('editor.mailed.notToday'),
    later > 0 && t('editor.mailed.later', numbers),
    unmailed > 0 && t('editor.mailed.never', numbers),
  ];
  return (
    <Callout accent={later > 0 ? 'warning' : 'info'} icon={Mail} text={lines.filter(Boolean).join('\n\n')} />
  );
}
