import { type ReactNode, useState } from 'react';

import type { OpenWork } from '../../api/generated';
import ActionBar from '../../components/Common/ActionBar';
import AppText from '../../components/Common/AppText';
import Button from '../../components/Common/Button';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import ListRow from '../../components/Common/ListRow';
import { createMemberOption } from '../../components/Common/MemberPickerSheet';
import QueryBoundary from '../../components/Common/QueryBoundary';
import RowGroup from '../../components/Common/RowGroup';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import SelectField from '../../components/Common/SelectField';
import StackHeader from '../../components/Common/StackHeader';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { useOpenWork, useRemoveMember } from '../../hooks/Members/useMemberRemoval';
import type { ScreenProps } from '../../types/routes';
import { getFirstName } from '../../utils/text';

const WORK_ROWS = [
  { field: 'ticketCount', title: 'Tickets', icon: 'view-column-outline' },
  { field: 'leadCount', title: 'Leads', icon: 'account-outline' },
  { field: 'dealCount', title: 'Deals', icon: 'tag-outline' },
  { field: 'meetingCount', title: 'Meetings they organise', icon: 'calendar-blank-outline' },
] as const;

export default function RemoveMemberScreen({
  navigation,
  route,
}: ScreenProps<'RemoveMember'>): ReactNode {
  const { member } = route.params;
  const firstName = getFirstName(member.displayName);
  const openWorkQuery = useOpenWork(member.userId);
  const members = useActiveMembers().data ?? [];
  const removeMember = useRemoveMember(member);
  const [successorId, setSuccessorId] = useState<string | null>(null);

  function renderOpenWork(openWork: OpenWork): ReactNode {
    const workRows = WORK_ROWS.filter(({ field }) => openWork[field] > 0);
    const hasSalesWork = openWork.leadCount + openWork.dealCount > 0;
    const candidates = members.filter(
      ({ userId, permissions }) =>
        userId !== member.userId && (!hasSalesWork || permissions.includes('write_sales')),
    );
    return (
      <ScrollContent>
        <AppText color="textSecondary">
          {firstName} loses access at once. Their messages and finished work stay.
        </AppText>
        <RowGroup title="Open work">
          {workRows.length === 0 && <ListRow icon="check" title="Nothing to hand over" />}
          {workRows.map(({ field, ...rowProps }) => (
            <ListRow
              key={field}
              {...rowProps}
              accessible
              value={openWork[field].toLocaleString()}
            />
          ))}
        </RowGroup>
        {workRows.length > 0 && (
          <SelectField
            label="Hand over to"
            hint={hasSalesWork ? 'Leads and deals need someone with the Sales role.' : undefined}
            options={[
              { value: null, label: 'Nobody for now' },
              ...candidates.map(createMemberOption),
            ]}
            value={successorId}
            onChange={setSuccessorId}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={<StackHeader title="Remove member" subtitle={member.displayName} />}
      footer={
        <ActionBar>
          <Button
            label={`Remove ${firstName}`}
            variant="danger"
            isDisabled={!openWorkQuery.data}
            isLoading={removeMember.isPending}
            onPress={() =>
              removeMember.mutate(successorId, { onSuccess: () => navigation.goBack() })
            }
          />
        </ActionBar>
      }
    >
      <QueryBoundary query={openWorkQuery} skeleton={<DetailSkeleton />}>
        {renderOpenWork}
      </QueryBoundary>
    </Screen>
  );
}
