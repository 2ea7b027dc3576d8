import { separateMentions, type Mention, type RichText } from '@estate/contract';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { LinkedText } from '@/components/mentions/LinkedText';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import { ServerImage } from '@/components/ui/ServerImage';
import { corners, space } from '@/constants/theme';
import { useMemberSearch } from '@/hooks/useMembers';
import type { FormStatus } from '@/hooks/useRunningForm';
import type { FieldLine } from '@/lib/forms/differences';
import { useTranslation } from '@/lib/i18n';
import { formatFacts, formatList } from '@/lib/i18n/format';
import type { DraftPhoto } from '@/lib/photos/form-photos';
import { themed, useStyles } from '@/lib/theme';

/** The rest of the screen stays for the person's own version. */
const SHARE_OF_SCREEN = 0.3;

/** A text reads the same when a mention is taken off it or moved to a namesake, so this says who is meant. */
function Mentioned({ text, mentions }: RichText): ReactNode {
  const { t } = useTranslation();
  const { query, namesakes } = useMemberSearch();
  function formatMention({ userId, start, end }: Mention): string {
    const member = query.data?.items.find(({ id }) => id === userId);
    return formatFacts([text.slice(start + 1, end), member?.buildingName, namesakes.get(userId)]);
  }
  const names = formatList([...new Set(mentions.map(formatMention))]);
  return (
    <AppText kind="meta" color="second">
      {names ? t('forms.mentions', { names }) : t('forms.mentionsNobody')}
    </AppText>
  );
}

function Photos({ photos }: { photos: DraftPhoto[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const stored = photos.flatMap(({ uploaded }) => uploaded ?? []);
  return (
    <Row wrap gap="xs">
      {stored.map(({ url, listUrl, placeholder }, at) => (
        <ServerImage
          key={url}
          url={listUrl}
          thumbhash={placeholder}
          alt={t('photos.numbered', { number: at + 1, count: stored.length })}
          style={styles.photo}
        />
      ))}
    </Row>
  );
}

function Content({ content }: { content: FieldLine[1] }): ReactNode {
  const { t } = useTranslation();
  const nothing = <AppText color="second">{t('forms.nothing')}</AppText>;
  if (typeof content === 'boolean') return <AppText>{t(content ? 'forms.on' : 'forms.off')}</AppText>;
  if (typeof content === 'string') return content ? <AppText selectable>{content}</AppText> : nothing;
  if (Array.isArray(content)) return content.length > 0 ? <Photos photos={content} /> : nothing;
  if (!content.text) return nothing;
  return (
    <>
      <LinkedText rich={separateMentions(content)} selectable />
      {content.text.includes('@') && <Mentioned {...content} />}
    </>
  );
}

/** What someone else has stored since the form opened, and the choice between that and the person's own. */
export function Conflict({ form: { theirChanges = [], settleConflict } }: { form: FormStatus }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { height } = useWindowDimensions();
  return (
    <Callout accent="warning" text={t('forms.conflict')}>
      <ScrollView
        style={[styles.version, { maxHeight: height * SHARE_OF_SCREEN }]}
        contentContainerStyle={styles.lines}
        persistentScrollbar
        tabIndex={0}
        testID="their-changes"
      >
        {theirChanges.map(([label, content]) => (
          <Column key={label} gap="xs">
            <AppText kind="label">{label}</AppText>
            <Content content={content} />
          </Column>
        ))}
      </ScrollView>
      {/* Some may be scrolled out of sight. */}
      {theirChanges.length > 1 && (
        <AppText kind="meta" color="warning">
          {t('forms.changedFields', { labels: formatList(theirChanges.map(([label]) => label)) })}
        </AppText>
      )}
      <Row wrap>
        <ActionButton
          grow
          compact
          look="outlined"
          label={t('forms.keepMine')}
          onPress={() => settleConflict('keptMine')}
        />
        <ActionButton
          grow
          compact
          label={t('forms.takeTheirs')}
          onPress={() => settleConflict('tookTheirs')}
        />
      </Row>
    </Callout>
  );
}

const sheets = themed((palette) => ({
  version: { borderRadius: corners.sm, backgroundColor: palette.card },
  lines: { gap: space.md, padding: space.md },
  photo: { width: 72, height: 72, borderRadius: corners.sm, backgroundColor: palette.sunken },
}));
