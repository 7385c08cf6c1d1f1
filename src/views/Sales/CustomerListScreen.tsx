import { type ReactNode, useState } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import IconButton from '../../components/Common/IconButton';
import ListIllustration from '../../components/Common/ListIllustration';
import MenuButton from '../../components/Common/MenuButton';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SearchBar from '../../components/Common/SearchBar';
import StackHeader from '../../components/Common/StackHeader';
import CustomerRow from '../../components/Sales/CustomerRow';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import { useCustomers } from '../../hooks/Sales/useCustomers';
import type { ScreenProps } from '../../types/routes';

export default function CustomerListScreen({ navigation }: ScreenProps<'Customers'>): ReactNode {
  const canWrite = useHasPermission('write_sales');
  const [searchText, setSearchText] = useState('');
  const customers = useCustomers(searchText);
  const { importAction, exportAction } = useSpreadsheetActions('customer');
  const handleAdd = (): void => navigation.navigate('CustomerForm');
  return (
    <Screen
      header={
        <StackHeader title="Customers">
          {canWrite && (
            <IconButton icon="plus" label="New customer" color="accentText" onPress={handleAdd} />
          )}
          <MenuButton actions={[importAction, exportAction]} />
        </StackHeader>
      }
    >
      <SearchBar placeholder="Search customers" value={searchText} onChangeText={setSearchText} />
      <QueryList
        query={customers}
        rows={customers.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: item.id })}
          />
        )}
        emptyState={
          searchText ? (
            <EmptyState
              illustration={<ListIllustration icon="magnify" />}
              title="Nothing matches"
              message="Try a company, a contact or an email address."
            />
          ) : (
            <EmptyState
              illustration={<ListIllustration icon="domain" />}
              title="No customers yet"
              message="They appear here when you add a deal or an invoice, or convert a lead."
              action={canWrite && { label: 'Add customer', icon: 'plus', onPress: handleAdd }}
              secondaryAction={importAction}
            />
          )
        }
      />
    </Screen>
  );
}
