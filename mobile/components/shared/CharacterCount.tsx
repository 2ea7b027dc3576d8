import { countCharacters } from '@estate/contract';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { alignText } from '@/components/ui/Direction';
import { useTranslation } from '@/lib/i18n';

const SHOWN_FROM = 0.9;

/** Appears only near the limit. */
export function CharacterCount({ text, limit }: { text: string; limit: number }): ReactNode {
  const { t } = useTranslation();
  const used = countCharacters(text);
  if (used < limit * SHOWN_FROM) return null;
  return (
    <AppText kind="meta" color={used > limit ? 'danger' : 'faint'} style={alignText('end')}>
      {used > limit
        ? t('common.charactersOver', { count: used - limit })
        : t('common.charactersLeft', { count: limit - used })}
    </AppText>
  );
}
