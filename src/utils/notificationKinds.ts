import type { NotificationKind, Permission } from '../api/generated';
import type { ColorName } from '../config/theme';
import type { IconName } from '../types/icons';

export const NOTIFICATION_GROUPS = ['Chat', 'Work', 'Sales and stock'] as const;

interface KindDescription {
  label: string;
  group: (typeof NOTIFICATION_GROUPS)[number];
  icon: IconName;
  color?: ColorName;
  /** Without it a member never gets this kind, so its setting is hidden. */
  permission?: Permission;
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDescription> = {
  mention: { label: 'Mentions', group: 'Chat', icon: 'at' },
  reply: { label: 'Thread replies', group: 'Chat', icon: 'message-reply-text-outline' },
  direct_message: { label: 'Direct messages', group: 'Chat', icon: 'message-text-outline' },
  message_reported: {
    label: 'Reported messages',
    group: 'Chat',
    icon: 'flag-outline',
    color: 'warning',
    permission: 'administer_workspace',
  },
  ticket_assigned: { label: 'Assigned tickets', group: 'Work', icon: 'view-column-outline' },
  ticket_commented: { label: 'Ticket comments', group: 'Work', icon: 'comment-text-outline' },
  meeting_invitation: {
    label: 'Meeting invitations',
    group: 'Work',
    icon: 'calendar-blank-outline',
  },
  meeting_reminder: { label: 'Meeting reminders', group: 'Work', icon: 'clock-outline' },
  signature_response: { label: 'Signed or declined', group: 'Work', icon: 'draw' },
  follow_up_due: {
    label: 'Follow-ups due',
    group: 'Sales and stock',
    icon: 'tag-outline',
    permission: 'read_sales',
  },
  payment_reported: {
    label: 'Reported payments',
    group: 'Sales and stock',
    icon: 'cash-check',
    color: 'success',
    permission: 'read_invoices',
  },
  invoice_overdue: {
    label: 'Overdue invoices',
    group: 'Sales and stock',
    icon: 'receipt-text-clock-outline',
    color: 'danger',
    permission: 'read_invoices',
  },
  stock_low: {
    label: 'Low stock',
    group: 'Sales and stock',
    icon: 'package-variant-closed',
    color: 'warning',
    permission: 'write_inventory',
  },
};
