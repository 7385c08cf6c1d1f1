import type { ReactNode } from 'react';
import { View } from 'react-native';

import ChipRow from '../../components/Common/ChipRow';
import Icon from '../../components/Common/Icon';
import NoPermissionState from '../../components/Common/NoPermissionState';
import Screen from '../../components/Common/Screen';
import SelectChip from '../../components/Common/SelectChip';
import StackHeader from '../../components/Common/StackHeader';
import DashboardContent from '../../components/Dashboards/DashboardContent';
import { layout } from '../../config/theme';
import { useWorkspace, useWorkspaceToday } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';
import { sortDashboardRoles } from '../../utils/figures';
import { getPeriod, PERIOD_NAMES } from '../../utils/periods';
import { ROLE_LABELS } from '../../utils/roles';

export default function DashboardScreen({
  navigation,
  route,
}: ScreenProps<'Dashboard'>): ReactNode {
  const workspace = useWorkspace();
  const today = useWorkspaceToday();
  const roles = sortDashboardRoles(workspace.dashboardRoles);
  const role = roles.find((candidate) => candidate === route.params?.role) ?? roles[0];
  const periodName = route.params?.periodName ?? 'This quarter';
  return (
    <Screen
      header={<StackHeader title="Dashboard" subtitle={workspace.name} />}
      offlineMessage="These figures will update when you reconnect."
    >
      {role ? (
        <>
          <ChipRow>
            <SelectChip
              title="Dashboard"
              isSelected
              options={roles.map((value) => ({ value, label: ROLE_LABELS[value] }))}
              value={role}
              onChange={(value) => navigation.setParams({ role: value })}
            />
            <View style={layout.fill} />
            {role !== 'operations' && (
              <SelectChip
                title="Period"
                options={PERIOD_NAMES.map((value) => ({
                  value,
                  label: getPeriod(value, today).label,
                  description: value,
                  leading: <Icon name="calendar-blank-outline" size={16} />,
                }))}
                value={periodName}
                onChange={(value) => navigation.setParams({ periodName: value })}
              />
            )}
          </ChipRow>
          <DashboardContent key={role} role={role} period={getPeriod(periodName, today)} />
        </>
      ) : (
        <NoPermissionState title="Dashboards come with roles" requirement="a role" />
      )}
    </Screen>
  );
}
