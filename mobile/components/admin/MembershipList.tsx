import type { AdminMembership } from '@estate/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyView, type EmptyViewProps } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import type { MembershipSearch } from '@/hooks/useMemberships';
import { useTranslation } from '@/lib/i18n';

interface MembershipListProps {
  people: MembershipSearch;
  /** Shown when the list is empty though nothing is searched for. */
  blank?: EmptyViewProps;
  renderItem(membership: AdminMembership): ReactNode;
}

export function MembershipList({ people, blank, renderItem }: MembershipListProps): ReactNode {
  const { t } = useTranslation();
  const { search, setSearch } = people;
  const noMatch = { icon: SearchX, title: t('admin.noMatch'), body: t('admin.noMatchBody') };
  return (
    <PagedList
      paged={people}
      header={<SearchField label={t('admin.peopleSearch')} value={search} onChangeText={setSearch} />}
      empty={<EmptyView {...(blank && !search ? blank : noMatch)} />}
      renderItem={renderItem}
    />
  );
}
