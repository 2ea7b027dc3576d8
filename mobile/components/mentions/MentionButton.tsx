import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { MentionEditor } from '@/hooks/useMentionEditor';
import { useTranslation } from '@/lib/i18n';

export function MentionButton({ editor }: { editor: MentionEditor }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={AtSign} size={20} label={t('mentions.start')} onPress={editor.startMention} />;
}
