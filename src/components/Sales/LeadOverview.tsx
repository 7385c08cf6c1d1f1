import type { ReactNode } from 'react';
import { View } from 'react-native';

import ContactRows from './ContactRows';
import OwnerRow from './OwnerRow';
import ProfileHeading from './ProfileHeading';
import StageRow from './StageRow';
import type { LeadResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import { useUpdateLead } from '../../hooks/Sales/useLeads';
import { formatDate } from '../../utils/dates';
import { LEAD_STAGE_BADGES } from '../../utils/salesLabels';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';

interface LeadOverviewProps {
  lead: LeadResponse;
}

export default function LeadOverview({ lead }: LeadOverviewProps): ReactNode {
  const openRecord = useOpenRecord();
  const { mutate: saveChanges } = useUpdateLead(lead.id);
  const { sourceMessageId, sourceChannelId, convertedAt } = lead;
  // Undefined for a conversation that the user cannot read.
  const sourceChannelLabel = useChannelLabel(sourceChannelId);
  return (
    <View style={layout.screenContent}>
      <ProfileHeading id={lead.id} name={lead.name} detail={lead.company} shape="circle" />
      <ContactRows phone={lead.phone} email={lead.email} />
      <RowGroup>
        {!convertedAt && (
          <StageRow
            badges={LEAD_STAGE_BADGES}
            stage={lead.stage}
            onChange={(stage) => saveChanges({ stage })}
          />
        )}
        <OwnerRow ownerId={lead.ownerId} onChange={(ownerId) => saveChanges({ ownerId })} />
        <PropertyRow
          label="Source"
          value={lead.source}
          leading={<Icon name="compass-outline" size={20} />}
        />
        {sourceMessageId && sourceChannelLabel && (
          <PropertyRow
            label="Message"
            value={sourceChannelLabel}
            leading={<Icon name="message-text-outline" size={20} />}
            onPress={() =>
              openRecord({
                recordType: 'message',
                recordId: sourceMessageId,
                parentId: sourceChannelId,
              })
            }
          />
        )}
        <PropertyRow
          label={convertedAt ? 'Converted' : 'Added'}
          value={formatDate(convertedAt ?? lead.createdAt)}
          leading={<Icon name="calendar-blank-outline" size={20} />}
        />
      </RowGroup>
      {lead.notes !== '' && (
        <RowGroup title="Notes">
          <AppText color="textSecondary" selectable style={layout.screenContent}>
            {lead.notes}
          </AppText>
        </RowGroup>
      )}
    </View>
  );
}
