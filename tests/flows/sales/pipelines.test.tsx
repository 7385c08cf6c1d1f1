import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { dragCard, getCardPoint, getDropBarPoint } from '../../support/kanban';
import { launchApp } from '../../support/phone';
import { chooseMenuAction, launchAsAdmin, openSalesSegment } from '../../support/sales';
import { createDeal } from '../../support/salesRecords';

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

test('a member without a sales role is told whom to ask', async () => {
  await launchApp(await (await createAdmin()).addMember());

  await openTab('Sales');

  expect(await screen.findByText('Ask Ada Admin for the Sales role.')).toBeOnTheScreen();
});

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
