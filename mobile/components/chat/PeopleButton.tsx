import type { Conversation } from '@estate/contract';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { openNeighbour } from '@/components/shared/PersonLine';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';

/** Leads from a chat to who is in it. */
export function PeopleButton({ conversation: { id, partner } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  if (!partner)
    return (
      <IconButton
        icon={Users}
        look="brand"
        label={t('chat.group.members')}
        onPress={() => router.push(`/chat/members/${id}`)}
      />
    );
  if (!partner.active) return null;
  return (
    <IconButton
      icon={User}
      look="brand"
      label={t('chat.aboutPartner', { name: formatName(partner) })}
      onPress={() => openNeighbour(partner.id)}
    />
  );
}
