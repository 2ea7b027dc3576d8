import type { ConversationDetail } from '@estate/contract';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { hasCode } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';

/** A direct chat is never deleted, so a conversation that is gone is a group that goes on without the reader. */
export function LoadedChat(props: ComponentProps<typeof Loaded<ConversationDetail>>): ReactNode {
  const { t } = useTranslation();
  if (hasCode(props.query.error, 'not_found'))
    return <EmptyView icon={Users} title={t('chat.group.notMember')} />;
  return <Loaded {...props} />;
}
