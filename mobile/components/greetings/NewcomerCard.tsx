import { links, type Newcomer } from '@estate/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { corners, space, TOUCH_TARGET } from '@/constants/theme';
import { useGreet } from '@/hooks/useGreetings';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

/** Disabled, but not faded as other buttons are, since it tells what has happened. */
function SaidHi({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="button"
      aria-disabled
      aria-label={t('greetings.saidHiTo', { name })}
      gap="xs"
      style={useStyles(sheets).said}
    >
      <AppIcon shape={Check} size={14} color="second" />
      <AppText kind="label" color="second">
        {t('greetings.saidHi')}
      </AppText>
    </Row>
  );
}

/** A pair has one greeting, so whoever was greeted first is offered the chat in its place. */
function GreetButton({ newcomer: { id, displayName: name, greeting } }: { newcomer: Newcomer }): ReactNode {
  const { t } = useTranslation();
  const greet = useGreet();
  if (greeting?.mine) return <SaidHi name={name} />;
  return (
    <ActionButton
      compact
      look="quiet"
      label={t(greeting ? 'greetings.reply' : 'greetings.sayHi')}
      aria-label={t(greeting ? 'greetings.replyTo' : 'greetings.sayHiTo', { name })}
      disabled={greet.pending}
      onPress={() => (greeting ? router.push(links.chat(greeting.conversationId)) : greet.run({ id }))}
    />
  );
}

const USUAL_WIDTH = 240;
const MOST_WIDTH = 400;
// Every card is as tall as the tallest, so a longer name is cut.
const LONGEST_WRAPPED_NAME = 26;

export function NewcomerCard({ newcomer }: { newcomer: Newcomer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { width, fontScale } = useWindowDimensions();
  // It grows with its text, until only a sliver of the next card shows.
  const maxWidth = Math.min(MOST_WIDTH, width - 2 * space.lg);
  const minWidth = Math.min(USUAL_WIDTH * fontScale, maxWidth);
  const greetedMe = newcomer.greeting?.mine === false;
  return (
    <Card flush testID="newcomer" style={[styles.card, { minWidth, maxWidth }]}>
      <PersonLine
        person={newcomer}
        size={32}
        oneLine={newcomer.displayName.length > LONGEST_WRAPPED_NAME}
        details={[greetedMe && t('greetings.greetedYou')]}
      />
      <GreetButton newcomer={newcomer} />
    </Card>
  );
}

const sheets = themed((palette) => ({
  card: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    marginEnd: space.sm,
    paddingVertical: 2,
    paddingStart: space.sm,
    paddingEnd: 2,
    borderRadius: corners.md,
  },
  said: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: corners.md,
    backgroundColor: palette.sunken,
  },
}));
