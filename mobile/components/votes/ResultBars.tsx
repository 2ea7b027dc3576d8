import type { VoteResults } from '@estate/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

interface ResultBarsProps {
  results: VoteResults;
  myOptionIds: string[];
}

/** A full bar is an option that was on every ballot. */
export function ResultBars({ results: { standings, ...turnout }, myOptionIds }: ResultBarsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  return (
    <Section title={t('votes.results')}>
      <Fact icon={Users} text={t('votes.turnout', turnout)} />
      <Card style={styles.card}>
        {standings.map(({ id, label, count, rank, tied }) => {
          const isLeading = rank === 1 && count > 0;
          const share = count && count / turnout.ballots;
          return (
            <Column key={id} testID="standing" gap="sm" accessible>
              <AppText kind="strong">{label}</AppText>
              <View style={styles.track}>
                <View style={[styles.bar, isLeading && styles.leading, { width: `${100 * share}%` }]} />
              </View>
              <Row wrap>
                <AppText kind="fact" color="second">
                  {t('votes.count', { count })}
                </AppText>
                {isLeading && <Tag label={t('votes.leading')} accent="success" />}
                {tied && <Tag label={t('votes.tied')} accent="warning" />}
                {myOptionIds.includes(id) && <Tag label={t('votes.yourChoice')} accent="brand" />}
              </Row>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}

const sheets = themed((palette) => ({
  card: { gap: space.xl },
  track: { height: 10, borderRadius: corners.pill, backgroundColor: palette.divider },
  bar: { height: '100%', borderRadius: corners.pill, backgroundColor: palette.outline },
  leading: { backgroundColor: palette.brandFill },
}));
