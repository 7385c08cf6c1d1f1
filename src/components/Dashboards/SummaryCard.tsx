import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { DashboardRole } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspace } from '../../hooks/Common/useSession';
import { DASHBOARD_ICONS } from '../../utils/figures';
import { ROLE_LABELS } from '../../utils/roles';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';

interface SummaryCardProps {
  role: DashboardRole;
  children: ReactNode;
}

/** One area of the management dashboard. Its title opens that dashboard for those who have it. */
export default function SummaryCard({ role, children }: SummaryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const hasRole = useWorkspace().dashboardRoles.includes(role);
  return (
    <Card style={styles.card}>
      <Pressable
        role={hasRole ? 'button' : 'heading'}
        aria-label={`${ROLE_LABELS[role]} dashboard`}
        hitSlop={{ top: spacing.lg, bottom: spacing.sm }}
        onPress={hasRole ? () => navigation.setParams({ role }) : undefined}
        style={({ pressed }) => [layout.row, pressed && hasRole && layout.pressed]}
      >
        <Icon name={DASHBOARD_ICONS[role]} size={16} color="accentText" />
        <AppText variant="label" weight="medium" color="textSecondary" style={layout.fill}>
          {ROLE_LABELS[role]}
        </AppText>
        {hasRole && <Icon name="chevron-right" size={20} color="textMuted" />}
      </Pressable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '48%' } });
