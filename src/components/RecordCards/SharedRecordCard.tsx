import type { ComponentType, ReactNode } from 'react';

import type { RecordCardProps } from './CardFrame';
import DealRecordCard from './DealRecordCard';
import InvoiceRecordCard from './InvoiceRecordCard';
import MeetingRecordCard from './MeetingRecordCard';
import QuotationRecordCard from './QuotationRecordCard';
import TicketRecordCard from './TicketRecordCard';
import type { RecordType } from '../../api/generated';
import { useWorkspace } from '../../hooks/Common/useSession';

const CARDS: Partial<Record<RecordType, ComponentType<RecordCardProps>>> = {
  ticket: TicketRecordCard,
  meeting: MeetingRecordCard,
  deal: DealRecordCard,
  quotation: QuotationRecordCard,
  invoice: InvoiceRecordCard,
};

interface SharedRecordCardProps extends RecordCardProps {
  recordType: RecordType;
}

export default function SharedRecordCard({
  recordType,
  ...cardProps
}: SharedRecordCardProps): ReactNode {
  const { permissions } = useWorkspace();
  const Card = CARDS[recordType];
  // A change of role mounts the card again, which repeats a request that was refused.
  return Card && <Card key={permissions.join()} {...cardProps} />;
}
