import { type ReactNode, useState } from 'react';

import CustomerRow from './CustomerRow';
import { layout } from '../../config/theme';
import { type CustomerChoice, useCustomers } from '../../hooks/Sales/useCustomers';
import AppText from '../Common/AppText';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';
import QueryList from '../Common/QueryList';
import SearchBar from '../Common/SearchBar';

interface CustomerPickerProps {
  onSelect: (choice: CustomerChoice) => void;
}

export default function CustomerPicker({ onSelect }: CustomerPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const customers = useCustomers(searchText);
  const newName = searchText.trim();
  const isKnownName = customers.data?.some(
    ({ name }) => name.toLowerCase() === newName.toLowerCase(),
  );
  return (
    <>
      <SearchBar
        placeholder="Search or type a new name"
        value={searchText}
        autoCapitalize="words"
        onChangeText={setSearchText}
      />
      {newName !== '' && !isKnownName && (
        <ListRow
          title={`Add “${newName}”`}
          aria-label={`Add “${newName}”`}
          subtitle="New customer"
          color="accentText"
          leading={<IconTile icon="plus" fill="surfaceLow" />}
          onPress={() => onSelect({ customerId: null, customerName: newName })}
        />
      )}
      <QueryList
        query={customers}
        rows={customers.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            onPress={() => onSelect({ customerId: item.id, customerName: item.name })}
          />
        )}
        emptyState={
          !newName && (
            <AppText color="textMuted" align="center" style={layout.screenContent}>
              Type a name to add your first customer.
            </AppText>
          )
        }
      />
    </>
  );
}
