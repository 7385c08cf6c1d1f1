import type { ReactNode } from 'react';

import { createCycleOptions } from './ticketOptions';
import type { CycleResponse } from '../../api/generated';
import { useCarryOverTickets, useCycleProgress, useCycles } from '../../hooks/Board/useCycles';
import { useCanPlan, useProject } from '../../hooks/Board/useProjects';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import Banner from '../Common/Banner';
import ListRow from '../Common/ListRow';
import OptionSheet from '../Common/OptionSheet';

interface CarryOverBannerProps {
  /** A cycle that has ended. */
  cycle: CycleResponse;
  isInset?: boolean;
}

export default function CarryOverBanner({ cycle, isInset }: CarryOverBannerProps): ReactNode {
  const sheet = useDisclosure();
  const today = useWorkspaceToday();
  const canPlan = useCanPlan(useProject(cycle.projectId));
  const openTicketCount = useCycleProgress(cycle).data?.openTicketCount ?? 0;
  const openCycles = (useCycles(cycle.projectId).data ?? []).filter(
    ({ endDate }) => endDate >= today,
  );
  const carryOver = useCarryOverTickets(cycle);
  const navigation = useAppNavigation();
  if (!canPlan || openTicketCount === 0) {
    return null;
  }

  function handleCreateCycle(): void {
    sheet.close();
    navigation.navigate('CycleForm', { projectId: cycle.projectId });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="sync"
        title={formatCount(openTicketCount, 'unfinished ticket')}
        message={`The cycle ended on ${formatShortDate(cycle.endDate)}.`}
        isInset={isInset}
        action={{ label: 'Carry over', isLoading: carryOver.isPending, onPress: sheet.open }}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`Move ${formatCount(openTicketCount, 'ticket')} to`}
        options={createCycleOptions(openCycles, today, 'No cycle').reverse()}
        value={undefined}
        onChange={carryOver.mutate}
      >
        <ListRow title="New cycle" icon="plus" color="accentText" onPress={handleCreateCycle} />
      </OptionSheet>
    </>
  );
}
