import type { ReactNode } from 'react';

import ListRow from '../../components/Common/ListRow';
import MemberAvatar from '../../components/Common/MemberAvatar';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { formatRoles } from '../../utils/roles';

export default function MembersScreen(): ReactNode {
  const members = useActiveMembers();
  return (
    <Screen header={<StackHeader title="Members and roles" />}>
      <QueryList
        query={members}
        rows={members.data}
        emptyState={null}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            subtitle={formatRoles(item)}
            leading={<MemberAvatar userId={item.userId} size={40} />}
          />
        )}
      />
    </Screen>
  );
}
