import type { ReactNode } from 'react';

import ShareToChannelSheet from '../../components/Chat/ShareToChannelSheet';
import ConfirmingMenuButton, {
  createDeleteAction,
} from '../../components/Common/ConfirmingMenuButton';
import IconButton from '../../components/Common/IconButton';
import RecordScreen from '../../components/Common/RecordScreen';
import DealNoteComposer from '../../components/Sales/DealNoteComposer';
import DealNoteRow from '../../components/Sales/DealNoteRow';
import DealOverview from '../../components/Sales/DealOverview';
import RelatedQuotations from '../../components/Sales/RelatedQuotations';
import RelatedRecords from '../../components/Sales/RelatedRecords';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useDealNotes } from '../../hooks/Sales/useDealNotes';
import { useDeal, useDeleteDeal } from '../../hooks/Sales/useDeals';
import { createQuotationFormParams } from '../../hooks/Sales/useQuotations';
import type { ScreenProps } from '../../types/routes';

export default function DealDetailScreen({
  navigation,
  route,
}: ScreenProps<'DealDetail'>): ReactNode {
  const { dealId } = route.params;
  const canWrite = useHasPermission('write_sales');
  const dealQuery = useDeal(dealId);
  const notes = useDealNotes(dealId);
  const deletion = useDeleteDeal(dealId);
  const channelSheet = useDisclosure();
  return (
    <RecordScreen
      query={dealQuery}
      title="Deal"
      renderActions={(deal) => (
        <>
          {canWrite && (
            <IconButton
              icon="pencil-outline"
              label="Edit deal"
              onPress={() => navigation.navigate('DealForm', { deal })}
            />
          )}
          <ConfirmingMenuButton
            actions={[
              {
                label: 'Share to channel',
                icon: 'message-arrow-right-outline',
                onPress: channelSheet.open,
              },
              canWrite && createDeleteAction('deal', deletion.mutate),
            ]}
          />
          <ShareToChannelSheet
            isOpen={channelSheet.isOpen}
            recordType="deal"
            recordId={dealId}
            onClose={channelSheet.close}
          />
        </>
      )}
      renderFooter={() => canWrite && <DealNoteComposer dealId={dealId} />}
      footerFill="surface"
    >
      {(deal) => (
        <>
          <DealOverview deal={deal} />
          <RelatedQuotations
            filter={{ dealId }}
            onAdd={() => navigation.navigate('QuotationForm', createQuotationFormParams(deal))}
          />
          <RelatedRecords
            title="Notes"
            query={notes}
            emptyLabel="No notes yet."
            renderItem={(note) => <DealNoteRow note={note} />}
          />
        </>
      )}
    </RecordScreen>
  );
}
