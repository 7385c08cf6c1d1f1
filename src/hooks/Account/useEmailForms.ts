import {
  changeEmail,
  sendVerificationCode,
  type UserResponse,
  verifyEmail,
} from '../../api/generated';
import { verifyEmailBody } from '../../api/generated/requestSchemas';
import { sendWithFreshSignIn } from '../../stores/reauthenticationStore';
import { updateUser } from '../../stores/sessionStore';
import { emailFormSchema } from '../Auth/usePasswordReset';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useCurrentUser } from '../Common/useSession';

export function useChangeEmailForm(
  onSaved: (user: UserResponse) => void,
): SchemaForm<typeof emailFormSchema> {
  return useApiForm({
    schema: emailFormSchema,
    defaultValues: { email: useCurrentUser().email ?? '' },
    mutationFn: (values) => sendWithFreshSignIn(() => changeEmail(values)),
    changes: ['member.changed'],
    onSuccess: updateUser,
    onSaved,
  });
}

export function useSendVerificationCode(successMessage?: string): ApiMutation {
  return useApiMutation({ mutationFn: () => sendVerificationCode(), successMessage });
}

export function useVerifyEmailForm(onSaved: () => void): SchemaForm<typeof verifyEmailBody> {
  return useApiForm({
    schema: verifyEmailBody,
    defaultValues: { code: '' },
    mutationFn: verifyEmail,
    successMessage: 'Email verified',
    onSuccess: updateUser,
    onSaved,
  });
}
