import type { Phone, Scenarios } from '../Phone';

async function openDashboard(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl('Dashboard');
}

async function chooseDashboard(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('button', { name: /, Dashboard$/ }).click();
  await phone.pressControl(name, 'radio');
}

async function submitSearch(phone: Phone, query: string): Promise<void> {
  await phone.fillField('Search Halden Lighting', query);
}

export const scenarios: Scenarios = {
  async dashboards(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('dashboard', /api\/dashboards/, () => openDashboard(phone));
    await phone.page.getByRole('button', { name: /, Period$/ }).click();
    await phone.page.getByText('Last quarter').click();
    for (const name of ['Management', 'Sales', 'Retention', 'Product', 'Operations', 'Finance']) {
      await chooseDashboard(phone, name);
      await phone.captureScreen(`dashboard-${name.toLowerCase()}`);
    }
    await phone.page.getByRole('button', { name: /, Period$/ }).click();
    await phone.page.getByText('Last year').click();
    await phone.page.getByText('Overdue by age').scrollIntoViewIfNeeded();
    await phone.captureScreen('dashboard-year');
    await phone.pressControl('Invoiced');
    await phone.captureScreen('dashboard-rows');
    await phone.captureLoadStates('dashboard-rows', /api\/dashboards\/figures/, async () => {
      await openDashboard(phone);
      await phone.pressControl('Invoiced');
    });
  },

  async emptyDashboards(phone) {
    await phone.signUp();
    await openDashboard(phone);
    await phone.captureScreen('dashboard-empty');
    await phone.pressControl('Invoiced');
    await phone.captureScreen('dashboard-rows-empty');
    await phone.pressControl('Back');
    await phone.callApi('POST', '/deals', {
      customerName: 'Alder',
      title: 'Tower',
      value: '987654321098.76',
    });
    await chooseDashboard(phone, 'Sales');
    await phone.captureScreen('dashboard-large-amount');
    await phone.signIn('noor');
    await openDashboard(phone);
    await phone.captureScreen('dashboard-no-permission');
  },

  async crash(phone) {
    await phone.signIn('maya');
    // A response without the required fields makes the dashboard throw while it renders.
    await phone.page.route(/api\/dashboards/, (route) =>
      route.fulfill({ json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await openDashboard(phone);
    await phone.waitForText('Something went wrong');
    await phone.captureScreen('crash');
  },

  async search(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('search', /api\/search/, async () => {
      await phone.pressControl('Search');
      await phone.captureScreen('search-start');
      await submitSearch(phone, 'alder');
    });
    await phone.waitForText('Lobby pendants');
    await phone.captureScreen('search');
    await phone.pressControl('Tickets');
    await phone.waitForText('Nothing in Tickets');
    await phone.captureScreen('search-filter-empty');
    await submitSearch(phone, 'pair');
    await phone.waitForText('CTL-');
    await phone.captureScreen('search-tickets');
    await phone.pressControl('All');
    await submitSearch(phone, 'zeppelin');
    await phone.waitForText('No results');
    await phone.captureScreen('search-empty');
  },
};
