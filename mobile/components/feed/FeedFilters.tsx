import { limits, postCategories, tagKey } from '@estate/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Building2 from 'lucide-react-native/icons/building-2';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ChipStrip, ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { useDebounced } from '@/hooks/useDebounced';
import { useTagSuggestions } from '@/hooks/usePosts';
import { useTranslation } from '@/lib/i18n';
import { showTag, useFeedFilter, type FeedChips } from '@/lib/stores/feed-filter.store';

const SWITCHES = [
  ['mentionsMe', AtSign],
  ['myBuilding', Building2],
  ['saved', Bookmark],
] as const;

/** Typing in the box leaves these as they are. */
const FilterChips = memo(function FilterChips({
  chips,
  onChosen,
}: {
  chips: FeedChips;
  onChosen(): void;
}): ReactNode {
  const { t } = useTranslation();

  function choose(next: FeedChips): void {
    useFeedFilter.setState({ chips: next });
    onChosen();
  }

  return (
    <ChipStrip label={t('feed.filters')}>
      <ChoiceChip
        label={t('feed.all')}
        chosen={!Object.values(chips).some(Boolean)}
        onPress={() => choose({})}
      />
      {SWITCHES.map(([name, icon]) => (
        <ChoiceChip
          key={name}
          role="checkbox"
          icon={icon}
          label={t(`feed.${name}`)}
          chosen={chips[name]}
          onPress={() => choose({ ...chips, [name]: chips[name] ? undefined : true })}
        />
      ))}
      {postCategories.map((each) => (
        <ChoiceChip
          key={each}
          label={t(`feed.categories.${each}`)}
          chosen={each === chips.category}
          onPress={() => choose({ ...chips, category: each === chips.category ? undefined : each })}
        />
      ))}
    </ChipStrip>
  );
});

/** The search box and the chips. They head the list, and scroll away with it. */
export const FeedFilters = memo(function FeedFilters(): ReactNode {
  const { t } = useTranslation();
  const { chips, typed } = useFeedFilter();
  // Not ended by a blur, which would take the suggestions away just before a click lands on one.
  const [searching, setSearching] = useState(false);
  const prefix = tagKey(typed);
  const suggestions = useTagSuggestions(useDebounced(prefix), searching && prefix.length <= 30).filter(
    (each) => tagKey(each) !== prefix,
  );

  const stopSearching = useCallback(() => {
    setSearching(false);
    Keyboard.dismiss();
  }, []);

  return (
    <Column style={styles.frame}>
      <Column style={styles.search}>
        <SearchField
          label={t('feed.searchLabel')}
          placeholder={t('feed.searchPlaceholder')}
          value={typed}
          maxLength={limits.searchText}
          onFocus={() => setSearching(true)}
          onSubmitEditing={() => setSearching(false)}
          onChangeText={(text) => useFeedFilter.setState({ typed: text })}
        />
      </Column>
      {suggestions.length > 0 && (
        <ChipStrip label={t('feed.tagSuggestions')}>
          {suggestions.map((each) => (
            <ChoiceChip
              key={each}
              role="button"
              label={`#${each}`}
              onPress={() => {
                showTag(each, chips);
                stopSearching();
              }}
            />
          ))}
        </ChipStrip>
      )}
      <FilterChips chips={chips} onChosen={stopSearching} />
    </Column>
  );
});

const styles = StyleSheet.create({
  // The chips scroll through the list's gutters.
  frame: { marginHorizontal: -space.lg, marginTop: -space.sm, marginBottom: -space.xs },
  search: { paddingHorizontal: space.lg },
});
