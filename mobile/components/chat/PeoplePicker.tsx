import type { Member } from '@estate/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FlatList, ScrollView } from 'react-native';
import { RestoredDraft } from '@/components/forms/DraftNotice';
import type { Bound } from '@/components/forms/Fields';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { PersonLine } from '@/components/shared/PersonLine';
import { Callout } from '@/components/ui/Callout';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { Locked } from '@/components/ui/Locked';
import { SearchField } from '@/components/ui/SearchField';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/constants/theme';
import { useField } from '@/hooks/useField';
import type { FormStatus } from '@/hooks/useRunningForm';
import { isOpen } from '@/lib/forms/form-state';
import { useMemberSearch } from '@/hooks/useMembers';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

interface PersonChoiceProps {
  member: Member;
  chosen: boolean;
  /** What tells them from a namesake. */
  note?: string;
  onPress(): void;
}

function PersonChoice({ member, chosen, note, onPress }: PersonChoiceProps): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={chosen} style={useStyles(sheets).row} onPress={onPress}>
      <PersonLine person={member} opensCard={false} details={[note ?? null]} />
      <AppIcon shape={chosen ? CircleCheck : Circle} size={22} color={chosen ? 'brand' : 'faint'} />
    </Tappable>
  );
}

interface ChosenPeopleProps {
  ids: string[];
  members: Member[];
  onDrop(id: string): void;
}

/** One row that scrolls sideways, so that a long choice leaves room for the list. */
function ChosenPeople({ ids, members, onDrop }: ChosenPeopleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const row = useRef<ScrollView>(null);
  const names = useMemo(() => new Map(members.map(({ id, displayName }) => [id, displayName])), [members]);
  return (
    <ScrollView
      ref={row}
      horizontal
      role="group"
      aria-label={t('chat.picker.chosen')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      onContentSizeChange={() => row.current?.scrollToEnd({ animated: false })}
    >
      {ids.map((id) => (
        // A draft may name someone who has left since.
        <ChoiceChip
          key={id}
          role="button"
          chosen
          icon={X}
          label={names.get(id) ?? t('neighbour.left')}
          onPress={() => onDrop(id)}
        />
      ))}
    </ScrollView>
  );
}

interface PeoplePickerProps<Values extends FieldValues> extends Bound<Values> {
  form: FormStatus;
  /** Shown until someone is chosen. */
  hint: string;
  /** Those who are in the group already. */
  excludedIds?: string[];
}

/** Fills a form's list of member ids. It takes the screen's free height, and mounts only the rows near it. */
export function PeoplePicker<Values extends FieldValues>({
  form,
  control,
  name,
  hint,
  excludedIds,
}: PeoplePickerProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { field, error } = useField(control, name);
  const { query, find, namesakes } = useMemberSearch();
  const [typed, setTyped] = useState('');
  const chosenIds: string[] = field.value;
  const excluded = new Set(excludedIds);

  function toggle(id: string): void {
    field.onChange(chosenIds.includes(id) ? chosenIds.filter((each) => each !== id) : [...chosenIds, id]);
    setTyped('');
  }

  const matches = find(typed);
  const lack = matches.length > 0 ? 'allIn' : typed ? 'noMatches' : 'nobody';
  const empty = (
    <EmptyView
      icon={lack === 'noMatches' ? SearchX : Users}
      title={t(`chat.picker.${lack}`)}
      body={t(`chat.picker.${lack}Body`)}
    />
  );

  return (
    <Locked value={!isOpen(form.phase)}>
      <Column style={styles.top}>
        {form.notice === 'restored' && <RestoredDraft form={form} />}
        {form.notice === 'earlierSent' && <Callout text={t('forms.earlierSent')} />}
        <FieldFrame hint={chosenIds.length === 0 ? hint : undefined} error={error}>
          <SearchField label={t('chat.picker.search')} value={typed} onChangeText={setTyped} />
        </FieldFrame>
        {query.data && chosenIds.length > 0 && (
          <ChosenPeople ids={chosenIds} members={query.data.items} onDrop={toggle} />
        )}
      </Column>
      <FlatList
        data={matches.filter(({ id }) => !excluded.has(id))}
        renderItem={({ item }) => (
          <PersonChoice
            member={item}
            chosen={chosenIds.includes(item.id)}
            note={namesakes.get(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.people}
        contentContainerStyle={styles.list}
      />
    </Locked>
  );
}

const sheets = themed((palette) => ({
  top: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  chips: { gap: space.sm },
  people: { flex: 1 },
  list: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
