import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { mailInvoice, mailInvoiceReminder, mailSigningLink } from '../../api/generated';
import { mailInvoiceBody } from '../../api/generated/requestSchemas';
import type { SalesRoutes } from '../../types/routes/sales';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { useAppNavigation } from '../Common/useAppNavigation';

const MAIL_SENDERS = {
  signingLink: mailSigningLink,
  invoice: mailInvoice,
  reminder: mailInvoiceReminder,
};

const mailSchema = mailInvoiceBody.extend({
  email: z.string().trim().pipe(mailInvoiceBody.shape.email),
});

export function useCustomerMailForm({
  kind,
  recordId,
  email,
}: SalesRoutes['CustomerMail']): SchemaForm<typeof mailSchema> {
  const navigation = useAppNavigation();
  const [clientId] = useState(randomUUID);
  return useApiForm({
    schema: mailSchema,
    defaultValues: { email: email ?? '', message: '' },
    mutationFn: (values) => MAIL_SENDERS[kind](recordId, { ...values, clientId }),
    changes: kind === 'reminder' ? ['invoice.changed'] : [],
    successMessage: 'Email is on its way',
    onSaved: navigation.goBack,
  });
}
