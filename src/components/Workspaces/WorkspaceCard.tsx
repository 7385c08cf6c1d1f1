import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkspaceResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { formatRoles } from '../../utils/roles';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Card from '../Common/Card';

interface WorkspaceCardProps {
  workspace: WorkspaceResponse;
  onPress?: () => void;
  /** Shown at the right. */
  children: ReactNode;
}

export default function WorkspaceCard({
  workspace,
  onPress,
  children,
}: WorkspaceCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={[layout.row, styles.card]}>
      <Avatar id={workspace.id} name={workspace.name} size={48} shape="tile" />
      <View style={styles.titles}>
        <AppText variant="headline" numberOfLines={1}>
          {workspace.name}
        </AppText>
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {joinDetails(formatRoles(workspace), formatCount(workspace.memberCount, 'member'))}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 10 },
  titles: { flex: 1, gap: spacing.xxs, marginLeft: spacing.xs },
});
