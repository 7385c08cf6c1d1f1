import { z } from 'zod';

import { signIn, signUp } from '../../api/generated';
import { signInBody, signUpBody } from '../../api/generated/requestSchemas';
import { startSession } from '../../stores/sessionStore';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';

// A keyboard adds a space after a suggested address.
export const emailSchema = z.string().trim().pipe(signInBody.shape.email);

const signInSchema = signInBody.extend({ email: emailSchema });
const signUpSchema = signUpBody.extend({ email: emailSchema });

export function useSignInForm(): SchemaForm<typeof signInSchema> {
  return useApiForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    mutationFn: signIn,
    onSuccess: startSession,
  });
}

export function useSignUpForm(): SchemaForm<typeof signUpSchema> {
  return useApiForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    mutationFn: signUp,
    onSuccess: startSession,
  });
}
