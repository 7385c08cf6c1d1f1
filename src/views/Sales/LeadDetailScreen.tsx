import type { ReactNode } from 'react';

import ActionBar from '../../components/Common/ActionBar';
import Button from '../../components/Common/Button';
import ConfirmingMenuButton, {
  createDeleteAction,
} from '../../components/Common/ConfirmingMenuButton';
import IconButton from '../../components/Common/IconButton';
import RecordScreen from '../../components/Common/RecordScreen';
import LeadOverview from '../../components/Sales/LeadOverview';
import RelatedDeals from '../../components/Sales/RelatedDeals';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useDeleteLead, useLead } from '../../hooks/Sales/useLeads';
import type { ScreenProps } from '../../types/routes';

export default function LeadDetailScreen({
  navigation,
  route,
}: ScreenProps<'LeadDetail'>): ReactNode {
  const { leadId } = route.params;
  const canWrite = useHasPermission('write_sales');
  const leadQuery = useLead(leadId);
  const deletion = useDeleteLead(leadId);
  return (
    <RecordScreen
      query={leadQuery}
      title="Lead"
      renderActions={(lead) =>
        canWrite && (
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit lead"
              onPress={() => navigation.navigate('LeadForm', { lead })}
            />
            <ConfirmingMenuButton actions={[createDeleteAction('lead', deletion.mutate)]} />
          </>
        )
      }
      renderFooter={(lead) =>
        canWrite &&
        !lead.convertedAt && (
          <ActionBar>
            <Button
              label="Convert to deal"
              onPress={() => navigation.navigate('LeadConversion', { lead })}
            />
          </ActionBar>
        )
      }
    >
      {(lead) => (
        <>
          <LeadOverview lead={lead} />
          {lead.convertedAt && <RelatedDeals title="Deal" filter={{ leadId }} />}
        </>
      )}
    </RecordScreen>
  );
}
