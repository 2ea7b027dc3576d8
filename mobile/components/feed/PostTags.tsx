import type { Post, PostCategory } from '@estate/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import type { Accent } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { useTranslation } from '@/lib/i18n';
import { formatList } from '@/lib/i18n/format';
import { formatMoment } from '@/lib/time/format';

const ACCENTS: Record<Exclude<PostCategory, 'general'>, Accent> = {
  help: 'info',
  lost_found: 'warning',
  event: 'success',
  announcement: 'brand',
};

export function PostTags({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { category, important, resolved, buildingNames, endsAt } = post;
  if (category === 'general') return null;
  return (
    <Row gap="xs" wrap>
      {important && <Tag label={t('feed.important')} accent="coral" />}
      <Tag label={t(`feed.categories.${category}`)} accent={ACCENTS[category]} />
      {resolved && <Tag label={t('feed.resolved')} accent="success" icon={Check} />}
      {buildingNames.length > 0 && (
        <AppText kind="meta" color="second">
          {t('feed.forBuildings', { names: formatList(buildingNames) })}
        </AppText>
      )}
      {category === 'announcement' && endsAt && (
        <Tag label={t('feed.until', { when: formatMoment(endsAt) })} />
      )}
    </Row>
  );
}
