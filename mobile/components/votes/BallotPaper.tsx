import { voteApi, type Vote } from '@estate/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { AppIcon } from '@/components/ui/AppIcon';
import { OptionCard } from '@/components/ui/OptionCard';
import { Section } from '@/components/ui/Section';
import { useVoteWrite } from '@/hooks/useVotes';
import { haptics } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';
import { VoteSummary } from './VoteSummary';

const MARKS = {
  radio: { blank: Circle, marked: CircleCheck },
  checkbox: { blank: Square, marked: SquareCheck },
};

interface BallotPaperProps {
  vote: Vote;
  optionIds: string[];
  onMark(optionIds: string[]): void;
}

export function BallotPaper({ vote, optionIds, onMark }: BallotPaperProps): ReactNode {
  const { t } = useTranslation();
  const { id, kind, options, maxChoices } = vote;
  const cast = useVoteWrite(voteApi.castBallot);
  const role = maxChoices === 1 ? 'radio' : 'checkbox';
  const isFull = role === 'checkbox' && optionIds.length === maxChoices;

  function mark(optionId: string): void {
    haptics.choice();
    const others = role === 'radio' ? [] : optionIds.filter((each) => each !== optionId);
    onMark(role === 'checkbox' && optionIds.includes(optionId) ? others : [...others, optionId]);
  }

  async function askAndCast(): Promise<void> {
    const choices = options
      .filter((option) => optionIds.includes(option.id))
      .map(({ label }) => t('votes.castChoice', { label }));
    const question = {
      title: t('votes.castTitle'),
      body: t('votes.castBody', { choices: choices.join('\n') }),
      action: t('votes.cast'),
    };
    if (await confirm(question)) await cast.run({ id, optionIds });
  }

  return (
    <>
      <ScrollBody>
        <VoteSummary vote={vote} size="title" />
        <Section title={t('votes.choose', { count: maxChoices })}>
          {options.map((option) => {
            const chosen = optionIds.includes(option.id);
            return (
              <OptionCard
                key={option.id}
                role={role}
                label={option.label}
                chosen={chosen}
                disabled={cast.pending || (isFull && !chosen)}
                leading={
                  <AppIcon
                    shape={MARKS[role][chosen ? 'marked' : 'blank']}
                    color={chosen ? 'brand' : 'faint'}
                  />
                }
                onPress={() => mark(option.id)}
              />
            );
          })}
        </Section>
        <Callout icon={Lock} text={t(`votes.privacy.${kind}`)} />
      </ScrollBody>
      <StickyBar>
        <ActionButton
          label={t('votes.cast')}
          disabled={optionIds.length === 0}
          busy={cast.pending}
          onPress={askAndCast}
        />
      </StickyBar>
    </>
  );
}
