import type { ReactNode } from 'react';

import { DashboardRole } from '../../api/generated';
import { toggleItem } from '../../utils/lists';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../utils/roles';
import RowGroup from '../Common/RowGroup';
import ToggleRow from '../Common/ToggleRow';

interface RoleChecklistProps {
  roles: DashboardRole[];
  onChange: (roles: DashboardRole[]) => void;
}

export default function RoleChecklist({ roles, onChange }: RoleChecklistProps): ReactNode {
  return (
    <RowGroup
      title="Roles"
      fill="background"
      footnote="Each role adds its dashboard. Everyone can chat, work on tickets, meet and use documents."
    >
      {Object.values(DashboardRole).map((role) => (
        <ToggleRow
          key={role}
          control="checkbox"
          title={ROLE_LABELS[role]}
          subtitle={ROLE_DESCRIPTIONS[role]}
          isChecked={roles.includes(role)}
          onChange={() => onChange(toggleItem(roles, role))}
        />
      ))}
    </RowGroup>
  );
}
