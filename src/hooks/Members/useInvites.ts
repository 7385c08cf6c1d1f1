import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import {
  createInviteBatch,
  type InviteResponse,
  listInvites,
  resendInvite,
  revokeInvite,
} from '../../api/generated';
import {
  createInviteBatchBody,
  createInviteBatchBodyEmailsMax,
} from '../../api/generated/requestSchemas';
import { fetchAllPages } from '../../api/pagination';
import { parseEmailList } from '../../utils/emailList';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useWorkspace } from '../Common/useSession';

const inviteSchema = createInviteBatchBody.extend({
  emails: z
    .string()
    .transform(parseEmailList)
    .superRefine((emails, context) => {
      const message = getEmailListError(emails);
      if (message) {
        context.addIssue(message);
      }
    }),
});

/** Has no data for a member who is no admin. */
export function usePendingInvites(): UseQueryResult<InviteResponse[]> {
  const { isAdmin } = useWorkspace();
  return useQuery({
    queryKey: ['invites', isAdmin],
    queryFn: ({ signal }) => fetchAllPages((params) => listInvites(params, { signal })),
    enabled: isAdmin,
    // A code is a credential, so it stays out of the phone's storage.
    meta: { refreshOn: ['invite.changed', 'member.changed'], isPersisted: false },
  });
}

export function useInviteForm(
  pendingInvite: Pick<InviteResponse, 'email' | 'dashboardRoles'> | undefined,
  onSent: (invites: InviteResponse[]) => void,
): SchemaForm<typeof inviteSchema> {
  return useApiForm({
    schema: inviteSchema,
    defaultValues: {
      emails: pendingInvite?.email ?? '',
      dashboardRoles: pendingInvite?.dashboardRoles ?? [],
    },
    mutationFn: createInviteBatch,
    changes: ['invite.changed'],
    onSaved: ({ items }) => onSent(items),
  });
}

export function useResendInvite(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: resendInvite,
    changes: ['invite.changed'],
    successMessage: 'Invite sent again',
  });
}

export function useRevokeInvite(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: revokeInvite,
    changes: ['invite.changed'],
    successMessage: 'Invite revoked',
  });
}

function getEmailListError(emails: string[]): string | undefined {
  if (emails.length === 0) {
    return 'Enter at least one email address.';
  }
  if (emails.length > createInviteBatchBodyEmailsMax) {
    return `Invite up to ${createInviteBatchBodyEmailsMax} people at a time.`;
  }
  const invalidEmail = emails.find((email) => !z.email().safeParse(email).success);
  return invalidEmail && `“${invalidEmail}” isn’t an email address.`;
}
