import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../support/actions';
import { chooseMenuAction, fillLine, launchAsAdmin, startQuotation } from '../../support/sales';
import { createDeal, SETUP_LINE } from '../../support/salesRecords';

const ONE_PIXEL_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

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
