import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps, inputPresets } from '../../config/inputs';
import { useCustomerMailForm } from '../../hooks/Sales/useCustomerMailForm';
import type { ScreenProps } from '../../types/routes';
import type { MailKind } from '../../types/routes/sales';

const WORDING: Record<MailKind, { title: string; hint: string }> = {
  signingLink: {
    title: 'Email the signing link',
    hint: 'The email has a button to review and sign.',
  },
  invoice: {
    title: 'Email the invoice',
    hint: 'The email has the PDF, and the payment link if there is one.',
  },
  reminder: {
    title: 'Send a reminder',
    hint: 'The email states the balance and due date, with the PDF attached.',
  },
};

export default function CustomerMailScreen({ route }: ScreenProps<'CustomerMail'>): ReactNode {
  const { kind, subtitle, email } = route.params;
  const form = useCustomerMailForm(route.params);
  return (
    <FormScreen
      title={WORDING[kind].title}
      subtitle={subtitle}
      form={form}
      submitLabel="Send email"
      discardTitle="Discard this email?"
      discardMessage="It hasn’t been sent."
      offlineMessage="You can send this when you reconnect."
    >
      <FormTextField
        control={form.control}
        name="email"
        label="To"
        {...inputPresets.email}
        autoComplete="off"
        autoFocus={!email}
        {...getNextFieldProps(() => form.setFocus('message'))}
      />
      <FormTextField
        control={form.control}
        name="message"
        label="Message"
        detail="Optional"
        hint={WORDING[kind].hint}
        multiline
      />
    </FormScreen>
  );
}
