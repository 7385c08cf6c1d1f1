import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { dragCard, getCardPoint, getDropBarPoint } from '../../support/kanban';
import { launchApp } from '../../support/phone';
import {
  addCustomerInline,
  chooseMenuAction,
  drawSignature,
  fillLine,
  fillPayment,
  openSalesRecord,
  openSalesSegment,
  startQuotation,
  submitPayment,
} from '../../support/sales';
import {
  createDeal,
  createIssuedInvoice,
  createSentQuotation,
  SETUP_LINE,
  submitPageForm,
} from '../../support/salesRecords';

const ONE_PIXEL_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

async function launchAsAdmin(createRecords?) {
  const admin = await createAdmin();
  const record = await createRecords?.(admin);
  return { admin, record, phone: await launchApp(admin) };
}

async function fillInvoice() {
  await openSalesSegment('Invoices');
  await screen.findByText('No invoices yet');
  await pressControl('New invoice');
  await addCustomerInline('Alder Hotels');
  await fillLine(SETUP_LINE);
}

describe('permissions', () => {
  test('a member without a sales role is told whom to ask', async () => {
    await launchApp(await (await createAdmin()).addMember());

    await openTab('Sales');

    expect(await screen.findByText('Ask Ada Admin for the Sales role.')).toBeOnTheScreen();
  });

  test('a manager reads an invoice without its actions', async () => {
    const admin = await createAdmin();
    await createIssuedInvoice(admin);
    await launchApp(await admin.addMember('Mo Manager', ['management']));

    await openSalesRecord('Invoices');

    await screen.findByLabelText('Balance due: $333.00');
    expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
  });
});

describe('pipelines', () => {
  test('a new lead converts to a deal for its company', async () => {
    await launchAsAdmin();
    await openTab('Sales');
    await pressControl('Add lead');
    await fillField('Name', 'Dana Kerr');
    await fillField('Company', 'Alder Hotels');
    await pressControl('Referral');
    await pressControl('Save lead');
    await pressControl(/^Dana Kerr/);

    await pressControl('Convert to deal');
    await fillField('Deal title', 'Lobby');
    await pressControl('Create deal');

    expect(await screen.findByLabelText('Customer: Alder Hotels')).toBeOnTheScreen();
  });

  test('dragging a deal to Lost asks for the reason', async () => {
    const { admin, record: deal } = await launchAsAdmin(createDeal);
    await openSalesSegment('Deals');
    await screen.findByText('Lobby');

    await act(async () => dragCard(getCardPoint(0, 0), getDropBarPoint(4)));
    await fillField('Reason', 'Price');
    await pressControl('Save reason');

    await waitForTextToDisappear('Save reason');
    expect(await admin.callApi('GET', `/deals/${deal.id}`)).toMatchObject({
      stage: 'lost',
      lossReason: 'Price',
    });
  });

  test('a note that is saved with a double tap appears once', async () => {
    const { admin, record: deal } = await launchAsAdmin(createDeal);
    await openSalesSegment('Deals');
    await pressControl(/^Lobby/);
    await fillField('Add a note', 'Called Dana');

    const saveButton = screen.getByRole('button', { name: 'Save note' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Called Dana');
    expect((await admin.callApi('GET', `/deals/${deal.id}/notes`)).items).toHaveLength(1);
  });

  test('a long stage loads its next page', async () => {
    const { phone } = await launchAsAdmin((admin) =>
      Promise.all(Array.from({ length: 21 }, () => createDeal(admin))),
    );
    await openSalesSegment('Deals');

    await pressControl('Show more');

    await waitForTextToDisappear('Show more');
    expect(phone.network.requests).toContainEqual(expect.stringMatching(/^GET \/api\/deals/));
  });
});

describe('quotations', () => {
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

  test('an admin adds the billing profile at the first send and carries on', async () => {
    await launchAsAdmin(createDeal);
    await startQuotation();
    await fillLine(SETUP_LINE);
    await pressControl('Send for signature');
    await pressControl('Add billing details');
    await fillField('Legal name', 'Ops Ltd');
    await pressControl('Save billing profile');

    await pressControl('Send for signature');

    expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  });

  test('the first send asks nothing when the billing profile is saved', async () => {
    const { admin } = await launchAsAdmin(createDeal);
    await admin.callApi('PUT', '/billing-profile', {
      legalName: 'Ops Ltd',
      address: '',
      taxNumber: '',
      paymentInstructions: '',
      checkoutUrl: null,
      logoFileId: null,
    });
    await startQuotation();
    await fillLine(SETUP_LINE);

    await pressControl('Send for signature');

    expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  });

  test('editing a sent quotation returns it to draft', async () => {
    await launchAsAdmin(createSentQuotation);
    await openSalesRecord('Quotes');
    await chooseMenuAction('Edit quotation');

    await fillField('Terms', 'Net 14');
    await pressControl('Save draft');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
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
});

describe('invoices', () => {
  test('an invoice for a new customer is written and issued', async () => {
    await launchAsAdmin();
    await fillInvoice();

    await pressControl('Issue invoice');
    await pressControl('Continue without them');

    expect(await screen.findByRole('heading', { name: 'Invoice INV-0001' })).toBeOnTheScreen();
  });

  test('issuing again after a lost response makes one invoice', async () => {
    const { admin, phone } = await launchAsAdmin(createSentQuotation);
    await fillInvoice();
    phone.network.failNextRequest(/POST .*issue/, 'drop-response');
    await chooseMenuAction('Issue', 'Issue invoice');
    await screen.findAllByText('You’re offline');

    await chooseMenuAction('Issue', 'Issue invoice');

    await screen.findByRole('heading', { name: 'Invoice INV-0001' });
    expect((await admin.callApi('GET', '/invoices')).items).toHaveLength(1);
  });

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

  test('a voided invoice is corrected by issuing its duplicate', async () => {
    await launchAsAdmin(createIssuedInvoice);
    await openSalesRecord('Invoices');
    await chooseMenuAction('Void invoice');
    await pressControl('Void');
    await screen.findByLabelText('Invoice total: $333.00');

    await chooseMenuAction('Duplicate');
    await chooseMenuAction('Issue', 'Issue invoice');

    expect(await screen.findByRole('heading', { name: 'Invoice INV-0002' })).toBeOnTheScreen();
  });

  test('a reminder is noted on its invoice', async () => {
    await launchAsAdmin(createIssuedInvoice);
    await openSalesRecord('Invoices');
    await chooseMenuAction('Send a reminder');
    await fillField('To', 'dana@alder.example ');

    await pressControl('Send email');

    expect(await screen.findByText('Reminder sent')).toBeOnTheScreen();
  });

  test('an uploaded logo is saved with the billing profile', async () => {
    const { admin, phone } = await launchAsAdmin();
    await openTab('More');
    await pressControl(/^Billing profile/);
    phone.stagePickedFile('logo.gif', ONE_PIXEL_GIF);
    await chooseMenuAction('Photo library', 'Add logo');
    await screen.findByText('Change logo');

    await pressControl('Save billing profile');

    await screen.findByText('Billing profile saved');
    expect((await admin.callApi('GET', '/billing-profile')).logo.name).toBe('logo.gif');
  });

  test('the PDF opens in the share sheet', async () => {
    const { phone } = await launchAsAdmin(createIssuedInvoice);
    await openSalesRecord('Invoices');

    await pressControl('Share PDF');

    await waitFor(() =>
      expect(phone.sharedFiles).toMatchObject([{ name: 'Invoice INV-0001.pdf' }]),
    );
    expect(phone.fileSystem.readFile(phone.sharedFiles[0]).toString()).toMatch(/^%PDF/);
  });
});
