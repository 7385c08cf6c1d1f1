import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createChannel, postMessage } from '../../support/chat';
import { launchApp } from '../../support/phone';
import { createDeal } from '../../support/salesRecords';

async function openDashboard(user) {
  await launchApp(user);
  await openTab('More');
  await pressControl('Dashboard');
}

async function submitSearch(query) {
  await pressControl('Search');
  await fillField('Search Ops', query);
}

describe('dashboards', () => {
  test('a figure opens the rows that add up to it', async () => {
    const admin = await createAdmin();
    await createDeal(admin, { title: 'Lobby', value: '100.00' });
    await createDeal(admin, { title: 'Terrace', value: '250.00' });
    await openDashboard(admin);

    await pressControl('Open pipeline: $350');

    expect(await screen.findByText('$350.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lobby' })).toHaveTextContent(/\$100\.00/);
    expect(screen.getByRole('button', { name: 'Terrace' })).toHaveTextContent(/\$250\.00/);
  });

  test('an open dashboard follows a change made elsewhere', async () => {
    const admin = await createAdmin();
    await openDashboard(admin);
    await screen.findByRole('button', { name: 'Open pipeline: $0' });

    await createDeal(admin, { title: 'Lobby', value: '100.00' });

    expect(await screen.findByRole('button', { name: 'Open pipeline: $100' })).toBeOnTheScreen();
  });

  test('the picker offers only the member’s roles', async () => {
    await openDashboard(await (await createAdmin()).addMember('Ben', ['finance', 'product']));

    await pressControl('Finance, Dashboard');

    const options = await screen.findAllByRole('radio');
    expect(options.map(({ props }) => props.accessibilityLabel)).toEqual(['Finance', 'Product']);
  });

  test('a member without a role is told whom to ask', async () => {
    await openDashboard(await (await createAdmin()).addMember());

    expect(await screen.findByText('Ask Ada Admin for a role.')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a message result opens its channel', async () => {
    const admin = await createAdmin();
    await postMessage(admin, await createChannel(admin), 'Café order is ready');
    await launchApp(admin);
    await submitSearch('cafe');

    await pressControl(/^Café order is ready/);

    expect(await screen.findByLabelText('Message #general')).toBeOnTheScreen();
  });

  test('a filter without results offers to search everything', async () => {
    const admin = await createAdmin();
    await createDeal(admin);
    await launchApp(admin);
    await submitSearch('lobby');
    await pressControl('Tickets');

    await pressControl('Search everything');

    expect(await screen.findByRole('button', { name: /^Lobby · Deal/ })).toBeOnTheScreen();
  });

  test('a filter leaves only its group', async () => {
    const admin = await createAdmin();
    await postMessage(admin, await createChannel(admin), 'Alder called');
    await createDeal(admin, { title: 'Lobby', value: '100.00' });
    await launchApp(admin);
    await submitSearch('alder');
    await screen.findByText('Alder called');

    await pressControl('Sales');

    await waitForTextToDisappear('Alder called');
    expect(await screen.findByRole('button', { name: /^Lobby · Deal/ })).toBeOnTheScreen();
  });
});
