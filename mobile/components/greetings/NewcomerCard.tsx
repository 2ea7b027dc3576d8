import { links, type Newcomer } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { corners, space } from '@/constants/theme';
import { useGreet } from '@/hooks/useGreetings';

/** A pair has one greeting, so whoever was greeted first is offered the chat in its place. */
function GreetButton({ newcomer: { id, displayName: name, greeting } }: { newcomer: Newcomer }): ReactNode {
  const { t } = useTranslation();
  const greet = useGreet();
  if (greeting && !greeting.mine) {
    return (
      <ActionButton
        compact
        look="outlined"
        label={t('greetings.reply')}
        aria-label={t('greetings.replyTo', { name })}
        onPress={() => router.push(links.chat(greeting.conversationId))}
      />
    );
  }
  return (
    <ActionButton
      compact
      look="outlined"
      label={t(greeting ? 'greetings.saidHi' : 'greetings.sayHi')}
      aria-label={t(greeting ? 'greetings.saidHiTo' : 'greetings.sayHiTo', { name })}
      disabled={greeting !== null || greet.pending}
      onPress={() => greet.run({ id })}
    />
  );
}

export function NewcomerCard({ newcomer }: { newcomer: Newcomer }): ReactNode {
  const { t } = useTranslation();
  const greetedMe = newcomer.greeting?.mine === false;
  return (
    <Card flush testID="newcomer" style={styles.card}>
      <PersonLine person={newcomer} size={36} details={[greetedMe && t('greetings.greetedYou')]} />
      <GreetButton newcomer={newcomer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    width: 264,
    marginRight: space.sm,
    padding: space.sm,
    borderRadius: corners.lg,
  },
});
