import { formatDecimal, formatMoney, isPositiveAmount, type PricedLine } from './money';
import { joinDetails } from './text';
import type {
  DealStage,
  DealSummary,
  InvoiceStatus,
  InvoiceSummary,
  LeadStage,
  PaymentMethod,
  QuotationStatus,
  QuotationSummary,
  SigningStatus,
} from '../api/generated';
import type { IconName } from '../types/icons';

export interface Badge {
  label: string;
  variant: 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
}

export const LEAD_STAGE_BADGES: Record<LeadStage, Badge> = {
  new: { label: 'New', variant: 'neutral' },
  contacted: { label: 'Contacted', variant: 'accent' },
  qualified: { label: 'Qualified', variant: 'success' },
  lost: { label: 'Lost', variant: 'danger' },
};

export const DEAL_STAGE_BADGES: Record<DealStage, Badge> = {
  prospect: { label: 'Prospect', variant: 'neutral' },
  proposal: { label: 'Proposal', variant: 'accent' },
  negotiation: { label: 'Negotiation', variant: 'accent' },
  won: { label: 'Won', variant: 'success' },
  lost: { label: 'Lost', variant: 'danger' },
};

export const OPEN_DEAL_STAGES: readonly DealStage[] = ['prospect', 'proposal', 'negotiation'];

export const QUOTATION_STATUS_BADGES: Record<QuotationStatus, Badge> = {
  draft: { label: 'Draft', variant: 'neutral' },
  sent: { label: 'Sent', variant: 'accent' },
  signed: { label: 'Signed', variant: 'success' },
  declined: { label: 'Declined', variant: 'danger' },
  invoiced: { label: 'Invoiced', variant: 'success' },
};

export const OPEN_INVOICE_STATUSES: InvoiceStatus[] = ['issued', 'partially_paid'];

const INVOICE_STATUS_BADGES: Record<InvoiceStatus, Badge> = {
  draft: { label: 'Draft', variant: 'neutral' },
  issued: { label: 'Issued', variant: 'accent' },
  partially_paid: { label: 'Partially paid', variant: 'warning' },
  paid: { label: 'Paid', variant: 'success' },
  void: { label: 'Void', variant: 'neutral' },
};

export const SIGNING_STATUS_BADGES: Record<SigningStatus, Badge> = {
  pending: QUOTATION_STATUS_BADGES.sent,
  signed: QUOTATION_STATUS_BADGES.signed,
  declined: QUOTATION_STATUS_BADGES.declined,
  expired: { label: 'Expired', variant: 'warning' },
  replaced: { label: 'Replaced', variant: 'neutral' },
  revoked: { label: 'Withdrawn', variant: 'neutral' },
};

export const PAYMENT_METHODS: Record<PaymentMethod, { label: string; icon: IconName }> = {
  transfer: { label: 'Bank transfer', icon: 'bank-outline' },
  cash: { label: 'Cash', icon: 'cash' },
  card: { label: 'Card', icon: 'credit-card-outline' },
  link: { label: 'Payment link', icon: 'link-variant' },
};

/** `today` is the date in the workspace's time zone. */
export function getQuotationBadge(
  { status, validUntil }: Pick<QuotationSummary, 'status' | 'validUntil'>,
  today: string,
): Badge {
  return status === 'sent' && validUntil < today
    ? SIGNING_STATUS_BADGES.expired
    : QUOTATION_STATUS_BADGES[status];
}

export function getInvoiceBadge({
  status,
  isOverdue,
}: Pick<InvoiceSummary, 'status' | 'isOverdue'>): Badge {
  return isOverdue ? { label: 'Overdue', variant: 'danger' } : INVOICE_STATUS_BADGES[status];
}

export function getInvoiceTitle({ number }: Pick<InvoiceSummary, 'number'>): string {
  return number ? `Invoice ${number}` : 'Draft invoice';
}

export function listLabelOptions<Value extends string>(
  entries: Record<Value, { label: string }>,
): { value: Value; label: string }[] {
  return (Object.keys(entries) as Value[]).map((value) => ({ value, label: entries[value].label }));
}

/** Returns "24 × $185.00 · 11% tax". */
export function formatLinePricing(
  { quantity, unitPrice, taxPct }: PricedLine,
  currency: string,
): string {
  return joinDetails(
    `${formatDecimal(quantity)} × ${formatMoney(unitPrice, currency)}`,
    isPositiveAmount(taxPct) && `${formatDecimal(taxPct)}% tax`,
  );
}

export function formatWinRate(winRate: number | null): string {
  return winRate === null ? '–' : `${Math.round(winRate * 100)}%`;
}

/** Whether the invoice was issued and is not void, paid or not. */
export function isIssuedInvoice({ status }: Pick<InvoiceSummary, 'status'>): boolean {
  return status !== 'draft' && status !== 'void';
}

export function isFollowUpDue(
  { stage, followUpDate }: Pick<DealSummary, 'stage' | 'followUpDate'>,
  today: string,
): boolean {
  return OPEN_DEAL_STAGES.includes(stage) && followUpDate !== null && followUpDate <= today;
}

/** A due follow-up comes before the status of the newest quotation. */
export function getDealCardBadge(deal: DealSummary, today: string): Badge | null {
  if (isFollowUpDue(deal, today)) {
    return { label: 'Follow up', variant: 'warning' };
  }
  const badge = deal.quotationStatus && QUOTATION_STATUS_BADGES[deal.quotationStatus];
  return badge && { ...badge, label: `Quote ${badge.label.toLowerCase()}` };
}
