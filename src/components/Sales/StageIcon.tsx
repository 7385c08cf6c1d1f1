import type { ReactNode } from 'react';

import type { DealStage, LeadStage } from '../../api/generated';
import type { ColorName } from '../../config/theme';
import type { IconName } from '../../types/icons';
import Icon from '../Common/Icon';

type Stage = LeadStage | DealStage;

const STAGE_ICONS: Record<Stage, { name: IconName; color: ColorName }> = {
  new: { name: 'circle-outline', color: 'textSecondary' },
  contacted: { name: 'circle-slice-4', color: 'accent' },
  qualified: { name: 'check-circle', color: 'success' },
  prospect: { name: 'circle-outline', color: 'textSecondary' },
  proposal: { name: 'circle-slice-3', color: 'accent' },
  negotiation: { name: 'circle-slice-6', color: 'accent' },
  won: { name: 'check-circle', color: 'success' },
  lost: { name: 'close-circle-outline', color: 'danger' },
};

interface StageIconProps {
  stage: Stage;
  size?: number;
}

export default function StageIcon({ stage, size = 20 }: StageIconProps): ReactNode {
  return <Icon {...STAGE_ICONS[stage]} size={size} />;
}

export function addStageIcons<Column extends { id: Stage }>(columns: Column[]): Column[] {
  return columns.map((column) => ({
    ...column,
    renderIcon: (size: number) => <StageIcon stage={column.id} size={size} />,
  }));
}
