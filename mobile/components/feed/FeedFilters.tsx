import { postCategories, tagKey } from '@estate/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useTagSuggestions } from '@/hooks/usePosts';
import { useFeedFilter, type FeedFilter } from '@/lib/stores/feed-filter.store';
import { themed, useStyles } from '@/lib/theme';

function ChipStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={useStyles(sheets).strip}
    >
      {children}
    </ScrollView>
  );
}

export function FeedFilters(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { category, mentionsMe, tag } = useFeedFilter();
  // Not ended by a blur, which would take the suggestions away just before a click lands on one.
  const [searching, setSearching] = useState(false);
  const suggestions = useTagSuggestions(useDebounced(tagKey(tag)), searching).filter(
    (each) => tagKey(each) !== tagKey(tag),
  );

  function choose(filter: Partial<FeedFilter>): void {
    useFeedFilter.setState(filter);
    setSearching(false);
    Keyboard.dismiss();
  }

  return (
    <Column style={styles.frame}>
      <Column style={styles.search}>
        <SearchField
          label={t('feed.searchLabel')}
          placeholder={t('feed.searchPlaceholder')}
          value={tag}
          onFocus={() => setSearching(true)}
          onSubmitEditing={() => setSearching(false)}
          onChangeText={(typed) => useFeedFilter.setState({ tag: typed })}
        />
      </Column>
      {suggestions.length > 0 && (
        <ChipStrip label={t('feed.tagSuggestions')}>
          {suggestions.map((each) => (
            <ChoiceChip
              key={each}
              role="button"
              label={`#${each}`}
              onPress={() => choose({ tag: `#${each}` })}
            />
          ))}
        </ChipStrip>
      )}
      <ChipStrip label={t('feed.filters')}>
        <ChoiceChip
          label={t('feed.all')}
          chosen={!category && !mentionsMe}
          onPress={() => choose({ category: undefined, mentionsMe: undefined })}
        />
        <ChoiceChip
          role="checkbox"
          icon={AtSign}
          label={t('feed.mentionsMe')}
          chosen={mentionsMe}
          onPress={() => choose({ mentionsMe: mentionsMe ? undefined : true })}
        />
        {postCategories.map((each) => (
          <ChoiceChip
            key={each}
            label={t(`feed.categories.${each}`)}
            chosen={each === category}
            onPress={() => choose({ category: each === category ? undefined : each })}
          />
        ))}
      </ChipStrip>
    </Column>
  );
}

const sheets = themed((palette) => ({
  frame: {
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  strip: { gap: space.sm, paddingHorizontal: space.lg },
}));
