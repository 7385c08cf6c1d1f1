import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import FinanceDashboard from './FinanceDashboard';
import ManagementDashboard from './ManagementDashboard';
import OperationsDashboard from './OperationsDashboard';
import ProductDashboard from './ProductDashboard';
import RetentionDashboard from './RetentionDashboard';
import SalesDashboard from './SalesDashboard';
import type { DashboardRole } from '../../api/generated';
import { spacing } from '../../config/theme';
import { type DashboardProps, useDashboard } from '../../hooks/Dashboards/useDashboard';
import type { Period } from '../../utils/periods';
import QueryBoundary from '../Common/QueryBoundary';
import ScrollContent from '../Common/ScrollContent';
import Skeleton from '../Common/Skeleton';
import SkeletonBlock from '../Common/SkeletonBlock';

const COMPONENTS: { [Role in DashboardRole]: ComponentType<DashboardProps<Role>> } = {
  management: ManagementDashboard,
  finance: FinanceDashboard,
  sales: SalesDashboard,
  retention: RetentionDashboard,
  product: ProductDashboard,
  operations: OperationsDashboard,
};

const SKELETON_HEIGHTS = [168, 108, 160];

interface DashboardContentProps<Role> {
  role: Role;
  period: Period;
}

export default function DashboardContent<Role extends DashboardRole>({
  role,
  period,
}: DashboardContentProps<Role>): ReactNode {
  const query = useDashboard(role, period);
  const Dashboard: ComponentType<DashboardProps<Role>> = COMPONENTS[role];
  return (
    <QueryBoundary
      query={query}
      skeleton={
        <Skeleton style={styles.cards}>
          {SKELETON_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} height={height} isFaint />
          ))}
        </Skeleton>
      }
    >
      {(dashboard) => (
        <ScrollContent isPadded={false} onRefresh={query.refetch}>
          <View style={styles.cards}>
            <Dashboard dashboard={dashboard} period={period} />
          </View>
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
