import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { launchApp } from '../../support/phone';
import {
  chooseMenuAction,
  drawSignature,
  fillLine,
  launchAsAdmin,
  openSalesRecord,
  startQuotation,
} from '../../support/sales';
import { createDeal, createSentQuotation, SETUP_LINE } from '../../support/salesRecords';

test('a German keypad gives the same total as an English one', async () => {
  await launchAsAdmin(createDeal);
  await startQuotation();
  await fillLine({ description: 'Montage', quantity: '1,5', unitPrice: '123,00', taxPct: '19' });
  await screen.findByLabelText('Total: $219.56');

  await pressControl('Save draft');

  expect(await screen.findByLabelText('Quoted: $219.56')).toBeOnTheScreen();
});

test('a closed line with a bad number opens with its error', async () => {
  await launchAsAdmin(createDeal);
  await startQuotation();
  await fillLine({ ...SETUP_LINE, unitPrice: '1,2,3' });
  await pressControl('Add line item');
  await fillLine(SETUP_LINE);

  await pressControl('Send for signature');

  expect(await screen.findByText('Unit price: Enter a number, like 12.50.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1,2,3')).toBeOnTheScreen();
});

test('removing a line updates the total', async () => {
  await launchAsAdmin(createDeal);
  await startQuotation();
  await fillLine(SETUP_LINE);
  await pressControl('Add line item');
  await fillLine({ description: 'Cable', quantity: '1', unitPrice: '140', taxPct: '9.975' });

  await pressControl(/^On-site setup/);
  await pressControl('Remove line item');

  expect(await screen.findByLabelText('Total: $153.97')).toBeOnTheScreen();
});

test('editing a sent quotation returns it to draft', async () => {
  await launchAsAdmin(createSentQuotation);
  await openSalesRecord('Quotes');
  await chooseMenuAction('Edit quotation');

  await fillField('Terms', 'Net 14');
  await pressControl('Save draft');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

test('withdrawing the signature request returns a quotation to draft', async () => {
  const admin = await createAdmin();
  await createSentQuotation(admin);
  await launchApp(admin);
  await openSalesRecord('Quotes');

  await chooseMenuAction('Withdraw request');
  await pressControl('Withdraw');

  expect(await screen.findByRole('button', { name: 'Send for signature' })).toBeOnTheScreen();
});

test('a customer signs in person with the hash that the app computes', async () => {
  await launchAsAdmin((admin) =>
    createSentQuotation(admin, { terms: 'Cáp "điện" ₹\n\t試験 \\ 👍' }),
  );
  await openSalesRecord('Quotes');
  await pressControl('Sign in person');
  await fillField('Full name', 'Dana Kerr');

  await drawSignature();
  await pressControl('Sign quotation');

  expect(await screen.findByText('Signed by Dana Kerr')).toBeOnTheScreen();
});

test('an open quotation follows a change to its deal', async () => {
  const { admin, record: quotation } = await launchAsAdmin(createSentQuotation);
  await openSalesRecord('Quotes');
  await screen.findByLabelText('Deal: Lobby');

  await act(() => admin.callApi('PATCH', `/deals/${quotation.dealId}`, { title: 'Atrium' }));

  expect(await screen.findByLabelText('Deal: Atrium')).toBeOnTheScreen();
});
