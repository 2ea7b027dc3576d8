import { loanApi, type Loan } from '@estate/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useWrite } from '@/hooks/useApi';
import { useLoans } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { formatDay, formatWindow } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';

/** The coming weeks of a standing loan, each of which can be skipped. Each has its own hours, since an owner can cut them. */
export function StandingLoan({
  loan: { id, requestId },
  otherName,
}: {
  loan: Loan;
  otherName: string;
}): ReactNode {
  const { t } = useTranslation();
  const cancel = useWrite(loanApi.cancel);
  const coming = useLoans({ requestId }).items.filter(
    ({ status, started }) => status === 'confirmed' && !started,
  );
  const [next] = coming;
  if (!next) return null;

  async function askAndCancel(week: Loan, following: boolean): Promise<void> {
    const question = following
      ? { title: t('loan.endWeeksTitle'), action: t('loan.endWeeks') }
      : { title: t('offer.skipTitle', { day: formatDay(week.from) }), action: t('loan.skipWeek') };
    if (await confirm({ ...question, body: t('loan.cancelBody', { name: otherName }), destructive: true }))
      await cancel.run({ id: week.id, following });
  }

  return (
    <ListGroup label={t('loan.everyWeek')}>
      {coming.map((week) => (
        <ListRow
          key={week.id}
          label={formatWindow(week)}
          detail={week.id === id ? t('loan.thisWeek') : null}
          trailing={
            <ActionButton
              compact
              look="quiet"
              label={t('loan.skip')}
              aria-label={t('loan.skipDay', { day: formatDay(week.from) })}
              style={{ marginVertical: -11 }}
              onPress={() => askAndCancel(week, false)}
            />
          }
        />
      ))}
      <ListRow destructive label={t('loan.endWeeks')} onPress={() => askAndCancel(next, true)} />
    </ListGroup>
  );
}
