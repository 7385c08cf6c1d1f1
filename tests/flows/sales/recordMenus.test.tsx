import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createTeam, fetchMessages } from '../../support/chat';
import { launchApp } from '../../support/phone';
import { chooseMenuAction, openSalesRecord, openSalesSegment } from '../../support/sales';
import { createDeal, createIssuedInvoice, createSentQuotation } from '../../support/salesRecords';

async function openLead() {
  const admin = await createAdmin();
  await admin.callApi('POST', '/leads', {
    name: 'Dana Kerr',
    source: 'Event',
    phone: '+44 20 7946 0000',
  });
  await launchApp(admin);
  await openTab('Sales');
  await pressControl(/^Dana Kerr/);
}

test('pressing a lead’s phone number dials it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openLead();

  await pressControl(/\+44 20 7946 0000/);

  expect(openUrl).toHaveBeenCalledWith('tel:+442079460000');
});

test('a deleted lead leaves the pipeline', async () => {
  await openLead();

  await chooseMenuAction('Delete lead');
  await pressControl('Delete');

  expect(await screen.findByText('No leads yet')).toBeOnTheScreen();
});

test('a deleted deal leaves the pipeline', async () => {
  const admin = await createAdmin();
  await createDeal(admin);
  await launchApp(admin);
  await openSalesSegment('Deals');
  await pressControl(/^Lobby/);

  await chooseMenuAction('Delete deal');
  await pressControl('Delete');

  expect(await screen.findByText('No deals yet')).toBeOnTheScreen();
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

test('an invoice is shared to a channel as a card', async () => {
  const { admin, channel } = await createTeam();
  const invoice = await createIssuedInvoice(admin);
  await launchApp(admin);
  await openSalesRecord('Invoices');

  await chooseMenuAction('Share to channel');
  await pressControl('general', 'radio');

  await screen.findByText('Shared in chat');
  expect(await fetchMessages(admin, channel)).toMatchObject([{ cardId: invoice.id }]);
});

test('invoices are exported through the share sheet', async () => {
  const admin = await createAdmin();
  await createIssuedInvoice(admin);
  const phone = await launchApp(admin);
  await openTab('Sales');

  await chooseMenuAction('Export invoices', 'Import or export');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(phone.fileSystem.readFile(phone.sharedFiles[0]).toString()).toContain('INV-0001');
});
