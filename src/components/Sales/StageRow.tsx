import type { ReactNode } from 'react';

import StageIcon from './StageIcon';
import type { DealStage, LeadStage } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission } from '../../hooks/Common/useSession';
import { type Badge, listLabelOptions } from '../../utils/salesLabels';
import OptionSheet from '../Common/OptionSheet';
import PropertyRow from '../Common/PropertyRow';

interface StageRowProps<Stage extends LeadStage | DealStage> {
  badges: Record<Stage, Badge>;
  stage: Stage;
  onChange: (stage: Stage) => void;
}

export default function StageRow<Stage extends LeadStage | DealStage>({
  badges,
  stage,
  onChange,
}: StageRowProps<Stage>): ReactNode {
  const canWrite = useHasPermission('write_sales');
  const sheet = useDisclosure();
  const options = listLabelOptions(badges).map((option) => ({
    ...option,
    leading: <StageIcon stage={option.value} />,
  }));
  return (
    <>
      <PropertyRow
        label="Stage"
        value={badges[stage].label}
        leading={<StageIcon stage={stage} />}
        onPress={canWrite ? sheet.open : undefined}
      />
      <OptionSheet
        title="Stage"
        isOpen={sheet.isOpen}
        options={options}
        value={stage}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
