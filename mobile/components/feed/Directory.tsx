import { BOARD, indexNames, searchNames, type Member } from '@estate/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { EmptyView } from '@/components/shared/EmptyView';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';

interface Group {
  key: string;
  title: string | null;
  data: Member[];
}

/** The building `firstId` comes first, and the others by name. */
function byBuilding(members: Member[], firstId: string | null): Group[] {
  const groups = new Map<string, Group>();
  for (const member of members) {
    const key = member.buildingId ?? '';
    if (!groups.has(key)) groups.set(key, { key, title: member.buildingName, data: [] });
    groups.get(key)?.data.push(member);
  }
  const rank = ({ key }: Group): number => (key === firstId ? 0 : 1);
  return [...groups.values()].sort(
    (a, b) => rank(a) - rank(b) || (a.title ?? '').localeCompare(b.title ?? ''),
  );
}

/** Neighbours by building. It never shows a unit. */
export function Directory({ members, firstGroup }: { members: Member[]; firstGroup?: string }): ReactNode {
  const { t } = useTranslation();
  const { membership } = useResident();
  const [typed, setTyped] = useState('');
  const found = searchNames(
    useMemo(() => indexNames(members), [members]),
    typed,
  );
  const board = { key: BOARD, title: t('neighbour.board'), data: found.filter((member) => member.board) };
  const sections = [
    ...(firstGroup === BOARD ? [board] : []),
    ...byBuilding(found, firstGroup ?? membership.buildingId),
  ];
  return (
    <SectionList<Member, Group>
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <SearchField
          label={t('neighbour.search')}
          placeholder={t('neighbour.search')}
          value={typed}
          onChangeText={setTyped}
        />
      }
      ListEmptyComponent={<EmptyView icon={SearchX} title={t('neighbour.noOne')} />}
      renderSectionHeader={({ section }) => (
        <AppText kind="overline" color="faint" role="heading" style={styles.heading}>
          {section.title ?? t('neighbour.noBuilding')}
        </AppText>
      )}
      renderItem={({ item }) => (
        <Row testID="neighbour" style={styles.row}>
          <PersonLine person={item} />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  heading: { marginTop: space.lg, marginBottom: space.xs },
  row: { paddingVertical: space.xs },
});
