import { links, type chatApi, type Sent } from '@estate/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useOpenChat } from '@/hooks/useChat';

interface ContactButtonProps extends Omit<ComponentProps<typeof ActionButton>, 'onPress'> {
  about: Sent<typeof chatApi.open>;
}

/** Opens the direct chat with someone, about an offer or a listing if one is named. */
export function ContactButton({ about, ...button }: ContactButtonProps): ReactNode {
  const open = useOpenChat();
  return (
    <ActionButton
      look="outlined"
      busy={open.pending}
      onPress={() => open.run(about, ({ id }) => router.push(links.chat(id)))}
      {...button}
    />
  );
}
