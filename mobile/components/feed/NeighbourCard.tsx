import { peopleApi, type Reply } from '@estate/contract';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { BoardBadge } from '@/components/shared/BoardBadge';
import { ContactButton } from '@/components/shared/ContactButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { confirm } from '@/lib/utils/confirm';
import { PauseNote } from './PauseNote';

export function NeighbourCard({ person }: { person: Reply<typeof peopleApi.card> }): ReactNode {
  const { t } = useTranslation();
  const { user, isAdmin } = useResident();
  const block = useWrite(peopleApi.block);
  const unblock = useWrite(peopleApi.unblock);
  const { id, blocked, active } = person;
  const name = formatName(person);

  async function askAndBlock(): Promise<void> {
    const question = {
      title: t('neighbour.blockTitle', { name }),
      body: t('neighbour.blockBody'),
      action: t('neighbour.block'),
      destructive: true,
    };
    if (await confirm(question)) await block.run({ id });
  }

  return (
    <Card>
      <Column gap="xs" align="center">
        <Avatar person={person} size={80} />
        <AppText kind="title" centred>
          {name}
        </AppText>
        <AppText color="second">{active ? person.buildingName : t('neighbour.left')}</AppText>
        <BoardBadge person={person} />
      </Column>
      {blocked && <Callout accent="warning" text={t('neighbour.blocked')} />}
      {id !== user.id && (
        <Row>
          {blocked ? (
            <ActionButton
              grow
              compact
              look="outlined"
              label={t('neighbour.unblock')}
              busy={unblock.pending}
              onPress={() => unblock.run({ id })}
            />
          ) : (
            <ActionButton
              grow
              compact
              look="outlined"
              label={t('neighbour.block')}
              busy={block.pending}
              onPress={askAndBlock}
            />
          )}
          {active && !blocked && (
            <ContactButton
              grow
              compact
              look="filled"
              icon={MessageCircle}
              label={t('neighbour.message')}
              about={{ memberIds: [id] }}
            />
          )}
        </Row>
      )}
      {isAdmin && active && !person.board && (
        <PauseNote
          userId={id}
          otherwise={
            <ActionButton
              compact
              look="quiet"
              label={t('neighbour.pause')}
              onPress={() => router.push({ pathname: '/admin/pause', params: { id } })}
            />
          }
        />
      )}
    </Card>
  );
}
