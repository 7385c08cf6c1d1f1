import { type ReactNode, useState } from 'react';

import DealRow from './DealRow';
import type { DealSummary } from '../../api/generated';
import { layout } from '../../config/theme';
import { useDebouncedValue } from '../../hooks/Common/useDebouncedValue';
import { useDeals } from '../../hooks/Sales/useDeals';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import QueryList from '../Common/QueryList';
import SearchBar from '../Common/SearchBar';

interface DealPickerProps {
  /** Receives null for a new deal. */
  onSelect: (deal: DealSummary | null) => void;
}

export default function DealPicker({ onSelect }: DealPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const deals = useDeals({ query: useDebouncedValue(searchText.trim()) });
  return (
    <>
      <SearchBar placeholder="Search deals" value={searchText} onChangeText={setSearchText} />
      <ListRow title="New deal" icon="plus" color="accentText" onPress={() => onSelect(null)} />
      <QueryList
        query={deals}
        rows={deals.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DealRow deal={item} showsCustomer onPress={() => onSelect(item)} />
        )}
        emptyState={
          <AppText color="textMuted" align="center" style={layout.screenContent}>
            {searchText
              ? 'No deal matches your search.'
              : 'A quotation belongs to a deal, so create one first.'}
          </AppText>
        }
      />
    </>
  );
}
