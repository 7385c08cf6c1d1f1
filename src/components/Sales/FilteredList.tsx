import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import type { ListFiltering } from '../../hooks/Sales/useListFiltering';
import type { IconName } from '../../types/icons';
import type { ButtonProps } from '../Common/Button';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';
import Divider from '../Common/Divider';
import EmptyState from '../Common/EmptyState';
import FloatingActionButton from '../Common/FloatingActionButton';
import ListIllustration from '../Common/ListIllustration';
import QueryList from '../Common/QueryList';
import SearchField from '../Common/SearchField';

export interface ListFilter<Params> {
  label: string;
  params: Params;
  count?: number;
}

interface FilteredListProps<Item, Params> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  /** The first one matches everything. */
  filters: readonly ListFilter<Params>[];
  filtering: ListFiltering;
  summary?: ReactNode;
  /** Shown while there are no records at all. */
  emptyContent: { icon: IconName; title: string; message: string };
  addAction: Pick<ButtonProps, 'label' | 'onPress'> | false;
}

/** The list of quotations or invoices, with its search field and status chips. */
export default function FilteredList<Item extends { id: string }, Params>({
  query,
  renderRow,
  filters,
  filtering,
  summary,
  emptyContent,
  addAction,
}: FilteredListProps<Item, Params>): ReactNode {
  if (query.data?.length === 0 && !filtering.isFiltered) {
    return (
      <EmptyState
        {...emptyContent}
        illustration={<ListIllustration icon={emptyContent.icon} />}
        action={addAction && { ...addAction, icon: 'plus' }}
      />
    );
  }
  return (
    <>
      {filtering.searchText === '' && summary}
      <SearchField
        placeholder="Search by customer or number"
        value={filtering.searchText}
        style={styles.search}
        onChangeText={filtering.setSearchText}
      />
      <ChipRow>
        {filters.map(({ label, count }, index) => (
          <Chip
            key={label}
            label={label}
            count={count}
            isSelected={index === filtering.filterIndex}
            onPress={() => filtering.setFilterIndex(index)}
          />
        ))}
      </ChipRow>
      <QueryList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="magnify" />}
            title="Nothing matches"
            message="Try another search or filter."
          />
        }
      />
      {addAction && query.data && <FloatingActionButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg } });
