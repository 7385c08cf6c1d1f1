import { z } from 'zod';

import { emailSchema } from './useAuthForms';
import { requestPasswordReset, resetPassword } from '../../api/generated';
import { resetPasswordBody } from '../../api/generated/requestSchemas';
import { startSession } from '../../stores/sessionStore';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';

export const emailFormSchema = z.object({ email: emailSchema });

export function useResetRequestForm(
  typedEmail: string,
  onSent: (email: string) => void,
): SchemaForm<typeof emailFormSchema> {
  return useApiForm({
    schema: emailFormSchema,
    defaultValues: { email: typedEmail },
    mutationFn: ({ email }) => requestPasswordReset({ email }).then(() => email),
    onSaved: onSent,
  });
}

export function useResendResetCode(email: string): ApiMutation {
  return useApiMutation({
    mutationFn: () => requestPasswordReset({ email }),
    successMessage: 'New code sent',
  });
}

export function useResetPasswordForm(email: string): SchemaForm<typeof resetPasswordBody> {
  return useApiForm({
    schema: resetPasswordBody,
    defaultValues: { email, code: '', password: '' },
    mutationFn: resetPassword,
    successMessage: 'Password changed',
    onSuccess: startSession,
  });
}
