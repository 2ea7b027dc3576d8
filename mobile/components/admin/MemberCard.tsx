import { membershipApi, type AdminMembership } from '@estate/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/shared/PersonLine';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { MenuButton } from '@/components/ui/MenuButton';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';

export function MemberCard({ member }: { member: AdminMembership }): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const setRole = useWrite(membershipApi.setRole);
  const remove = useWrite(membershipApi.remove);
  const { id, userId, unit, displayName: name } = member;
  const isAdmin = member.role === 'admin';
  const isMe = userId === user.id;
  const role = isAdmin ? 'resident' : 'admin';
  const demotion = isMe ? 'steppingDown' : 'demoting';
  const roleChange = t(`admin.roleChanges.${isAdmin ? demotion : 'promoting'}`, {
    returnObjects: true,
    name,
  });

  async function changeRole(): Promise<void> {
    if (await confirm({ ...roleChange, destructive: isAdmin })) await setRole.run({ id, role });
  }

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t('admin.removeMemberTitle', { name }),
      body: t('admin.removeMemberBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id });
  }

  return (
    <Card testID="member" style={{ paddingVertical: space.sm, paddingEnd: space.xs }}>
      <Row gap="xs">
        <PersonLine
          person={{ ...member, id: userId, active: true, deleted: false, board: false }}
          details={[t('admin.unit', { unit }), isAdmin && t('admin.adminRole'), isMe && t('common.you')]}
        />
        <MenuButton
          title={name}
          label={t('admin.manageName', { name })}
          actions={[
            {
              icon: Pencil,
              label: t('admin.editHome'),
              onPress: () => router.push(`/admin/member?id=${id}`),
            },
            {
              icon: isAdmin ? ShieldOff : ShieldCheck,
              label: roleChange.action,
              onPress: changeRole,
            },
            !isMe && {
              icon: UserMinus,
              label: t('admin.removeMember'),
              destructive: true,
              onPress: askAndRemove,
            },
          ]}
        />
      </Row>
    </Card>
  );
}
