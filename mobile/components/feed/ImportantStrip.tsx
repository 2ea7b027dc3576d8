import { links } from '@estate/contract';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { Strip } from '@/components/ui/Strip';
import { useImportantPosts } from '@/hooks/usePosts';
import { readWritten } from '@/lib/feed/format';
import { useTranslation } from '@/lib/i18n';

export function ImportantStrip(): ReactNode {
  const { t } = useTranslation();
  return useImportantPosts().map(({ id, ...post }) => (
    <Strip
      key={id}
      icon={Megaphone}
      accent="coral"
      lead={t('feed.important')}
      text={readWritten(post).text.replace(/\s+/g, ' ')}
      onPress={() => router.push(links.post(id))}
    />
  ));
}
