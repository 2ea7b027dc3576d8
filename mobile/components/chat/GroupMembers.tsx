import { fold, groupApi, type ConversationDetail, type Person } from '@estate/contract';
import { router } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { titleOf } from '@/lib/chat/format';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

interface GroupProps {
  group: ConversationDetail;
}

function MemberRow({
  group: { id, creatorId, managerId },
  member,
}: GroupProps & { member: Person }): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const remove = useWrite(groupApi.remove);
  const { id: userId, displayName: name } = member;
  const isMe = userId === user.id;

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t('chat.group.removeTitle', { name }),
      body: t('chat.group.removeBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id, userId });
  }

  return (
    <Row style={styles.row}>
      <PersonLine
        person={member}
        details={[
          isMe && t('common.you'),
          userId === managerId && t(userId === creatorId ? 'chat.group.creator' : 'chat.group.manager'),
        ]}
      />
      {managerId === user.id && !isMe && (
        <IconButton
          icon={UserMinus}
          label={t('chat.group.remove', { name })}
          disabled={remove.pending}
          onPress={askAndRemove}
        />
      )}
    </Row>
  );
}

function GroupActions({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const leave = useWrite(groupApi.remove);

  async function askAndLeave(): Promise<void> {
    const question = {
      title: t('chat.group.leaveTitle', { name: titleOf(group) }),
      body: t('chat.group.leaveBody'),
      action: t('chat.group.leave'),
      destructive: true,
    };
    if (await confirm(question))
      await leave.run({ id: group.id, userId: user.id }, () => router.dismissTo('/messages'));
  }

  return (
    <StickyBar>
      <Row wrap>
        <ActionButton
          grow
          look="danger"
          label={t('chat.group.leave')}
          busy={leave.pending}
          onPress={askAndLeave}
        />
        <ActionButton grow label={t('chat.group.add')} onPress={() => router.push(`/chat/add/${group.id}`)} />
      </Row>
    </StickyBar>
  );
}

export function GroupMembers({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { members } = group;
  const byName = useMemo(
    () => [...members].sort((a, b) => (fold(a.displayName) < fold(b.displayName) ? -1 : 1)),
    [members],
  );
  return (
    <>
      <FlatList
        data={byName}
        renderItem={({ item }) => <MemberRow group={group} member={item} />}
        ListHeaderComponent={
          <Column gap="xs" style={styles.heading}>
            <AppText kind="title">{titleOf(group)}</AppText>
            <AppText color="second">{t('chat.group.count', { count: members.length })}</AppText>
          </Column>
        }
        windowSize={7}
        contentContainerStyle={styles.list}
      />
      <GroupActions group={group} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  heading: { marginBottom: space.md },
  row: { paddingVertical: space.xs },
});
