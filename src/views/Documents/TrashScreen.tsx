import type { ReactNode } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import TrashRow from '../../components/Documents/TrashRow';
import { useTrash } from '../../hooks/Documents/useTrash';

export default function TrashScreen(): ReactNode {
  const trash = useTrash();
  return (
    <Screen header={<StackHeader title="Trash" subtitle="Deleted for good after 30 days" />}>
      <QueryList
        query={trash}
        rows={trash.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrashRow entry={item} />}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="trash-can-outline" />}
            title="The trash is empty"
            message="Deleted files and folders stay here for 30 days."
          />
        }
      />
    </Screen>
  );
}
