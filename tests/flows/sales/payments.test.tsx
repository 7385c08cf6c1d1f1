import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../support/actions';
import {
  chooseMenuAction,
  fillPayment,
  launchAsAdmin,
  openSalesRecord,
  submitPayment,
} from '../../support/sales';
import { createIssuedInvoice, submitPageForm } from '../../support/salesRecords';

test('offline, a payment fails at once and the form keeps its values', async () => {
  const { phone } = await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  await fillPayment('100');
  act(() => phone.setAirplaneMode(true));

  await pressControl('Record payment');

  // The banner, and the failed attempt's toast.
  await waitFor(() => expect(screen.getAllByText('You’re offline')).toHaveLength(2));
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
});

test('a payment that is retried after a lost response is recorded once', async () => {
  const { phone } = await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  phone.network.failNextRequest(/POST .*payments/, 'drop-response');
  await submitPayment('100');
  await screen.findAllByText('You’re offline');

  await pressControl('Record payment');

  expect(await screen.findByLabelText('Balance due: $233.00')).toBeOnTheScreen();
});

test('a retry with another amount names the amount that was recorded', async () => {
  const { phone } = await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  phone.network.failNextRequest(/POST .*payments/, 'drop-response');
  await submitPayment('100');
  await screen.findAllByText('You’re offline');

  await fillField('Amount', '150');
  await pressControl('Record payment');

  expect(await screen.findByText(/already recorded \$100\.00/)).toBeOnTheScreen();
});

test('reversing a payment makes its amount due again', async () => {
  await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  await submitPayment('333');

  await chooseMenuAction('Reverse payment', /^Bank transfer, /);
  await fillField('Reason', 'Bounced');
  await pressControl('Reverse');

  expect(await screen.findByLabelText('Balance due: $333.00')).toBeOnTheScreen();
});

test('a payment that the customer reports through the link is confirmed', async () => {
  const { phone } = await launchAsAdmin(createIssuedInvoice);
  await openSalesRecord('Invoices');
  await chooseMenuAction('Share link', 'Create payment link');
  await act(() => submitPageForm(phone.sharedTexts[0], { amount: '333.00', reference: 'TR-1' }));

  await pressControl('Confirm payment');

  expect(await screen.findByLabelText('Balance due: $0.00')).toBeOnTheScreen();
});

test('one amount from a customer is spread over their invoices', async () => {
  await launchAsAdmin((admin) =>
    Promise.all([createIssuedInvoice(admin), createIssuedInvoice(admin)]),
  );
  await openTab('Sales');
  await pressControl('Customers');
  await pressControl('Alder Hotels');
  await fillPayment('400');
  await screen.findByLabelText('Due on 2 invoices: $666.00');

  await pressControl('Record payment');

  expect(await screen.findByLabelText('Open balance: $266.00')).toBeOnTheScreen();
});
