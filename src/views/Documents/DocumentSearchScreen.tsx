import { type ReactNode, useState } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SearchBar from '../../components/Common/SearchBar';
import StackHeader from '../../components/Common/StackHeader';
import DocumentRow from '../../components/Documents/DocumentRow';
import { useDebouncedValue } from '../../hooks/Common/useDebouncedValue';
import { useDocumentSearch } from '../../hooks/Documents/useDocuments';

export default function DocumentSearchScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const documents = useDocumentSearch(query);
  const emptyState = (
    <EmptyState
      illustration={<ListIllustration icon="magnify" />}
      title={query ? 'Nothing matches' : 'Find a file'}
      message="Type part of a file’s name. Every folder is searched."
    />
  );
  return (
    <Screen header={<StackHeader title="Search documents" />}>
      <SearchBar
        placeholder="File name"
        value={searchText}
        autoFocus
        onChangeText={setSearchText}
      />
      {query ? (
        <QueryList
          query={documents}
          rows={documents.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DocumentRow document={item} showsFolder />}
          emptyState={emptyState}
        />
      ) : (
        emptyState
      )}
    </Screen>
  );
}
