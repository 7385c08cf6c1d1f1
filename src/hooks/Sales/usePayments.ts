import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { hasErrorCode } from '../../api/errors';
import {
  confirmPaymentReport,
  dismissPaymentReport,
  type InvoiceSummary,
  type PaymentCreate,
  type PaymentResponse,
  recordCustomerPayment,
  recordPayment,
  reversePayment,
} from '../../api/generated';
import { recordPaymentBody, reversePaymentBody } from '../../api/generated/requestSchemas';
import { formatDecimalInput, positiveAmountSchema } from '../../utils/decimalInput';
import { UserFacingError } from '../../utils/errors';
import { allowBlank } from '../../utils/formSchemas';
import { normalizeAmount, sumAmounts } from '../../utils/money';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useFormatMoney } from '../Common/useFormatMoney';
import type { PromptSubmission } from '../Common/usePromptForm';
import { useWorkspaceToday } from '../Common/useSession';
import { useShowError } from '../Common/useShowError';

const paymentSchema = z.object({
  amount: positiveAmountSchema,
  paidAt: recordPaymentBody.shape.paidAt,
  method: z.enum(recordPaymentBody.shape.method.options, 'Choose a method.'),
  externalRef: allowBlank(recordPaymentBody.shape.externalRef.unwrap().options[0]),
});

export type PaymentForm = SchemaForm<typeof paymentSchema>;

export function useInvoicePaymentForm(invoice: InvoiceSummary): PaymentForm {
  return usePaymentForm(formatDecimalInput(invoice.balance, 2), async (payment) => [
    await recordPayment(invoice.id, payment),
  ]);
}

export function useCustomerPaymentForm(customerId: string, invoiceIds: string[]): PaymentForm {
  return usePaymentForm('', async (payment) => {
    if (invoiceIds.length === 0) {
      throw new UserFacingError('Choose at least one invoice.');
    }
    return (await recordCustomerPayment(customerId, { ...payment, invoiceIds })).items;
  });
}

export function getReversalSubmission(paymentId: string): PromptSubmission {
  return {
    schema: reversePaymentBody.shape.reason,
    mutationFn: (reason) => reversePayment(paymentId, { reason }),
    changes: ['invoice.changed'],
    successMessage: 'Payment reversed',
  };
}

export function useConfirmPaymentReport(reportId: string): ApiMutation<void, PaymentResponse> {
  const showError = useShowError();
  return useApiMutation({
    mutationFn: () => confirmPaymentReport(reportId),
    changes: ['invoice.changed'],
    successMessage: 'Payment recorded',
    onError: (error) =>
      showError(
        hasErrorCode(error, 'payment_exceeds_balance')
          ? new UserFacingError('This is more than the balance. It may be recorded already.')
          : error,
      ),
  });
}

export function useDismissPaymentReport(reportId: string): ApiMutation {
  return useApiMutation({
    mutationFn: () => dismissPaymentReport(reportId),
    changes: ['invoice.changed'],
    successMessage: 'Report dismissed',
  });
}

function usePaymentForm(
  amount: string,
  savePayment: (payment: PaymentCreate) => Promise<PaymentResponse[]>,
): PaymentForm {
  const navigation = useAppNavigation();
  const formatAmount = useFormatMoney();
  // One id for every attempt, so that a retry after a lost response records one payment.
  const [clientId] = useState(randomUUID);
  return useApiForm({
    schema: paymentSchema,
    defaultValues: { amount, paidAt: useWorkspaceToday(), method: undefined, externalRef: '' },
    async mutationFn(values) {
      const payments = await savePayment({ ...values, clientId });
      const recordedAmount = sumAmounts(payments.map((payment) => payment.amount));
      if (recordedAmount !== normalizeAmount(values.amount)) {
        throw new UserFacingError(
          `Your first try already recorded ${formatAmount(recordedAmount)}. Reverse it to change the amount.`,
        );
      }
    },
    changes: ['invoice.changed'],
    successMessage: 'Payment recorded',
    onSaved: navigation.goBack,
  });
}
