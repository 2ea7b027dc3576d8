import type { Vote } from '@estate/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { Callout } from '@/components/ui/Callout';
import { AppIcon } from '@/components/ui/AppIcon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n';
import { BallotPaper } from './BallotPaper';
import { ResultBars } from './ResultBars';
import { VoteSummary } from './VoteSummary';

export function VoteDetail({ vote }: { vote: Vote }): ReactNode {
  const { t } = useTranslation();
  const { status, hasVoted, options, myOptionIds, results } = vote;
  // Held in memory only. A stored draft would leave an election's choice on the phone.
  const [marked, setMarked] = useState<string[]>([]);
  if (status === 'open' && !hasVoted)
    return <BallotPaper vote={vote} optionIds={marked} onMark={setMarked} />;
  return (
    <ScrollBody>
      <VoteSummary vote={vote} size="title" />
      {marked.length > 0 && !hasVoted && <Callout accent="warning" text={t('votes.closedFirst')} />}
      {results ? (
        <ResultBars results={results} myOptionIds={myOptionIds} />
      ) : (
        <>
          <Callout
            accent={hasVoted ? 'success' : 'info'}
            text={t(hasVoted ? 'votes.alreadyVoted' : 'votes.draftNote')}
          />
          <ListGroup label={t('votes.form.options')}>
            {options.map(({ id, label }) => (
              <ListRow
                key={id}
                label={label}
                detail={myOptionIds.includes(id) ? t('votes.yourChoice') : null}
                trailing={myOptionIds.includes(id) && <AppIcon shape={CircleCheck} color="brand" />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </ScrollBody>
  );
}
