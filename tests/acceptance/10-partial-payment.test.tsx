import { screen } from '@testing-library/react-native';

import { createAdmin } from '../support/api';
import { launchApp } from '../support/phone';
import { openSalesRecord, submitPayment } from '../support/sales';
import { createIssuedInvoice } from '../support/salesRecords';

test('a payment of 100 on 333.00 leaves 233.00, and 300 is then rejected', async () => {
  const admin = await createAdmin();
  const invoice = await createIssuedInvoice(admin);
  await launchApp(admin);
  await openSalesRecord('Invoices');

  await submitPayment('100');

  expect(await screen.findByLabelText('Balance due: $233.00')).toBeOnTheScreen();
  expect(screen.getByText('Partially paid')).toBeOnTheScreen();

  await submitPayment('300');

  expect(await screen.findByText('Enter $233.00 or less, the balance due.')).toBeOnTheScreen();
  expect(await admin.callApi('GET', `/invoices/${invoice.id}`)).toMatchObject({
    status: 'partially_paid',
    balance: '233.00',
  });
});
