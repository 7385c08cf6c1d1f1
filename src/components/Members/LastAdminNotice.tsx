import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspace } from '../../hooks/Common/useSession';
import Banner from '../Common/Banner';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';
import DeleteWorkspaceRow from '../Workspaces/DeleteWorkspaceRow';

/** Says why the last admin cannot leave, and offers the two actions that allow it. */
export default function LastAdminNotice(): ReactNode {
  const navigation = useAppNavigation();
  const { name } = useWorkspace();
  return (
    <View style={layout.stack}>
      <Banner
        isInset
        tone="warning"
        icon="shield-account-outline"
        title={`You’re the only admin of ${name}`}
        message="To leave or step down, do one of these first."
      />
      <RowGroup>
        <ListRow
          title="Make someone an admin"
          icon="account-arrow-up-outline"
          hasChevron
          onPress={() => navigation.navigate('Members', undefined, { pop: true })}
        />
        <DeleteWorkspaceRow />
      </RowGroup>
    </View>
  );
}
