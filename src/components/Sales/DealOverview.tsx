import type { ReactNode } from 'react';
import { View } from 'react-native';

import DealDateRow from './DealDateRow';
import LossReasonSheet from './LossReasonSheet';
import OwnerRow from './OwnerRow';
import StageRow from './StageRow';
import type { DealResponse, DealStage } from '../../api/generated';
import { layout } from '../../config/theme';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useHasPermission, useWorkspaceToday } from '../../hooks/Common/useSession';
import { useUpdateDeal } from '../../hooks/Sales/useDeals';
import { formatDate } from '../../utils/dates';
import { DEAL_STAGE_BADGES, isFollowUpDue } from '../../utils/salesLabels';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Icon from '../Common/Icon';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';

interface DealOverviewProps {
  deal: DealResponse;
}

export default function DealOverview({ deal }: DealOverviewProps): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const formatAmount = useFormatMoney();
  const lossReasonSheet = useDisclosure();
  const { mutate: saveChanges } = useUpdateDeal(deal.id);
  const { customerId, channelId, leadId, closedAt } = deal;
  const channelLabel = useChannelLabel(channelId);
  const isDue = isFollowUpDue(deal, useWorkspaceToday());

  function handleStageChange(stage: DealStage): void {
    saveChanges({ stage }, { onSuccess: stage === 'lost' ? lossReasonSheet.open : undefined });
  }

  return (
    <View style={layout.screenContent}>
      <View>
        <AppText role="heading" variant="title" selectable>
          {deal.title}
        </AppText>
        <AppText variant="title" color="accentText" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(deal.value)}
        </AppText>
      </View>
      <RowGroup>
        <StageRow badges={DEAL_STAGE_BADGES} stage={deal.stage} onChange={handleStageChange} />
        {deal.stage === 'lost' && (
          <PropertyRow
            label="Reason"
            value={deal.lossReason || 'Not given'}
            leading={<Icon name="text" size={20} />}
            onPress={canWrite ? lossReasonSheet.open : undefined}
          />
        )}
        <PropertyRow
          label="Customer"
          value={deal.customerName}
          leading={<Avatar id={customerId} name={deal.customerName} size={24} shape="tile" />}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
        <OwnerRow ownerId={deal.ownerId} onChange={(ownerId) => saveChanges({ ownerId })} />
        {closedAt && (
          <PropertyRow
            label="Closed"
            value={formatDate(closedAt)}
            leading={<Icon name="flag-outline" size={20} />}
          />
        )}
        {!closedAt && (
          <DealDateRow
            label="Follow-up"
            icon="bell-outline"
            date={deal.followUpDate}
            color={isDue ? 'warning' : undefined}
            onChange={(followUpDate) => saveChanges({ followUpDate })}
          />
        )}
        {!closedAt && (
          <DealDateRow
            label="Close by"
            icon="flag-outline"
            date={deal.expectedCloseDate}
            onChange={(expectedCloseDate) => saveChanges({ expectedCloseDate })}
          />
        )}
        {channelId && channelLabel && (
          <PropertyRow
            label="Channel"
            value={channelLabel}
            leading={<Icon name="message-text-outline" size={20} />}
            onPress={() => navigation.navigate('Channel', { channelId })}
          />
        )}
        {leadId && (
          <PropertyRow
            label="Origin"
            value="Converted lead"
            leading={<Icon name="account-outline" size={20} />}
            onPress={() => navigation.navigate('LeadDetail', { leadId })}
          />
        )}
      </RowGroup>
      {lossReasonSheet.isOpen && (
        <LossReasonSheet
          dealId={deal.id}
          initialText={deal.lossReason}
          onClose={lossReasonSheet.close}
        />
      )}
    </View>
  );
}
