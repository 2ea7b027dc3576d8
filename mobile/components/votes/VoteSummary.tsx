import type { Vote, VoteStatus } from '@estate/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { AppText } from '@/components/ui/AppText';
import type { Accent } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { useTranslation } from '@/lib/i18n';
import { formatMoment } from '@/lib/time/format';

const ACCENTS: Partial<Record<VoteStatus, Accent>> = { draft: 'warning', open: 'success' };

export function VoteSummary({ vote, size }: { vote: Vote; size: 'strong' | 'title' }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { title, kind, status, opensAt, closesAt, hasVoted } = vote;
  return (
    <Column gap="sm">
      <Row gap="xs" wrap>
        <Tag label={t(`votes.statuses.${status}`)} accent={ACCENTS[status]} />
        <Tag label={t(`votes.kinds.${kind}`)} accent="info" />
        {hasVoted && <Tag label={t('votes.voted')} accent="brand" icon={Check} />}
      </Row>
      <AppText kind={size}>{title}</AppText>
      {status === 'draft' && (
        <Fact icon={CalendarClock} text={t('votes.opens', { time: formatMoment(opensAt) })} />
      )}
      <Fact
        icon={Clock}
        text={t(status === 'closed' ? 'votes.closed' : 'votes.closes', { time: formatMoment(closesAt) })}
      />
    </Column>
  );
}
