import type { ReactNode } from 'react';

import type { SigningRequestResponse } from '../../api/generated';
import { formatDateTime, formatShortDate } from '../../utils/dates';
import StatusCard, { type StatusCardProps } from '../Sales/StatusCard';

interface SigningStatusCardProps {
  signingRequest: SigningRequestResponse;
  children?: ReactNode;
}

export default function SigningStatusCard({
  signingRequest,
  children,
}: SigningStatusCardProps): ReactNode {
  return <StatusCard {...describeRequest(signingRequest)}>{children}</StatusCard>;
}

function describeRequest({
  status,
  createdAt,
  respondedAt,
  validUntil,
  signerName,
  declineReason,
}: SigningRequestResponse): StatusCardProps {
  const time = formatDateTime(respondedAt ?? createdAt);
  switch (status) {
    case 'pending':
      return {
        icon: 'clock-outline',
        color: 'accentText',
        title: 'Waiting for a signature',
        message: `Anyone with the link can sign until ${formatShortDate(validUntil)}.`,
      };
    case 'signed':
      return {
        icon: 'check-decagram',
        color: 'success',
        title: `Signed by ${signerName}`,
        message: time,
      };
    case 'declined':
      return {
        icon: 'close-circle-outline',
        color: 'danger',
        title: 'The signer declined',
        message: declineReason ? `“${declineReason}”\n${time}` : time,
      };
    case 'expired':
      return {
        icon: 'clock-alert-outline',
        color: 'warning',
        title: 'The link has expired',
        message: `It wasn’t signed by ${formatShortDate(validUntil)}.`,
      };
    case 'replaced':
    case 'revoked':
      return {
        icon: 'link-variant-off',
        color: 'textSecondary',
        title: 'The request was withdrawn',
        message: 'Its link no longer works.',
      };
  }
}
