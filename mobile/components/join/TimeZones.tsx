import { indexNames, searchNames, type ZoneChoice } from '@estate/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FlatList } from 'react-native';
import { EmptyView } from '@/components/shared/EmptyView';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, fieldSheets } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Flex';
import { OptionCard } from '@/components/ui/OptionCard';
import { SearchField } from '@/components/ui/SearchField';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/constants/theme';
import { useField, type FormControl } from '@/hooks/useField';
import type { EstateValues } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { formatFacts, formatList } from '@/lib/i18n/format';
import { themed, useStyles } from '@/lib/theme';

interface ZoneProps {
  control: FormControl<EstateValues>;
  zones: ZoneChoice[];
}

const formatZone = ({ country, cities }: ZoneChoice): string => formatFacts([country, cities[0]]);

export function ZoneField({ control, zones, onPress }: ZoneProps & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const frame = useStyles(fieldSheets);
  const styles = useStyles(sheets);
  const { field, error } = useField(control, 'timeZone');
  const label = t('founding.timeZone');
  const zone = zones.find(({ timeZone }) => timeZone === field.value);
  // A device's own zone may belong to no country, as UTC does.
  const text = zone ? formatZone(zone) : field.value;
  return (
    <FieldFrame label={label} hint={t('founding.timeZoneHint')} error={error}>
      <Tappable
        aria-label={t('common.labelled', { label, text })}
        style={[frame.box, styles.field, Boolean(error) && frame.wrong]}
        onPress={onPress}
      >
        <AppText grow>{text}</AppText>
        <AppIcon shape={ChevronRight} size={18} color="faint" />
      </Tappable>
    </FieldFrame>
  );
}

/** It takes the whole screen, so that the keyboard covers none of what a search finds. */
export function ZoneList({ control, zones, onChosen }: ZoneProps & { onChosen(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { field } = useController({ control, name: 'timeZone' });
  const [typed, setTyped] = useState('');
  const index = useMemo(() => {
    const isChosen = ({ timeZone }: ZoneChoice): number => Number(timeZone === field.value);
    const chosenFirst = [...zones].sort((a, b) => isChosen(b) - isChosen(a));
    return indexNames(
      chosenFirst.map((zone) => ({
        zone,
        displayName: [zone.country, ...zone.cities, zone.keywords].join(' '),
      })),
    );
  }, [zones, field.value]);

  function choose({ timeZone }: ZoneChoice): void {
    field.onChange(timeZone);
    onChosen();
  }

  return (
    <>
      <Column style={styles.search}>
        <SearchField label={t('founding.searchZones')} value={typed} onChangeText={setTyped} autoFocus />
      </Column>
      <FlatList
        role="radiogroup"
        aria-label={t('founding.timeZone')}
        data={searchNames(index, typed).map(({ zone }) => zone)}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={({ item }) => (
          <OptionCard
            role="radio"
            label={formatZone(item)}
            hint={formatList(item.cities.slice(1))}
            chosen={item.timeZone === field.value}
            onPress={() => choose(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyView icon={SearchX} title={t('founding.noZone')} body={t('founding.noZoneBody')} />
        }
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const sheets = themed((palette) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingVertical: space.sm },
  search: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  list: { flexGrow: 1, gap: space.sm, padding: space.lg },
}));
