import { joinWorkspace } from '../joinWorkspace';
import type { Phone, Scenarios } from '../Phone';

async function addItem(phone: Phone): Promise<void> {
  await phone.pressControl('Add item');
  await phone.pressControl('Save item');
  await phone.captureScreen('01-item-errors');
  await phone.fillField('Name', 'LED driver, 40 W');
  await phone.fillField('SKU', 'EL-0040');
  await phone.pressControl('Category');
  await phone.fillField('Category name', 'Electronics');
  await phone.pressControl('Save category');
  await phone.fillField('Quantity', '30');
  await phone.fillField('Reorder level', '10');
  await phone.captureScreen('02-new-item');
  await phone.pressControl('Save item');
}

async function removeStock(phone: Phone): Promise<void> {
  await phone.pressControl('LED driver');
  await phone.pressControl('Remove');
  await phone.fillField('Quantity removed', '24');
  await phone.fillField('Reason', 'Showroom refit');
  await phone.pressControl('Remove stock');
  await phone.waitForText('6 after');
  await phone.pressControl('Back');
  await phone.pressControl('Low stock');
  await phone.captureScreen('03-low-stock');
  await phone.pressControl('Back');
}

async function replenishStock(phone: Phone): Promise<void> {
  await phone.pressControl('Receive');
  await phone.fillField('Quantity received', '50');
  await phone.captureScreen('06-receive');
  await phone.pressControl('Receive stock');
  await phone.waitForText('56 after');
  await phone.pressControl('Count');
  await phone.fillField('Quantity counted', '56');
  await phone.pressControl('Record count');
  await phone.page.getByText(/^Counted$/).scrollIntoViewIfNeeded();
  await phone.captureScreen('07-history');
}

export const scenarios: Scenarios = {
  async week(phone) {
    await phone.signUp('Halden Lighting');
    await joinWorkspace(phone, 'Omar Haddad', ['operations']);
    await phone.openTab('More');
    await phone.pressControl('Inventory');
    await addItem(phone);
    await removeStock(phone);
    await phone.pressControl('Dashboard');
    await phone.captureScreen('04-dashboard');
    await phone.pressControl('Back');
    await phone.pressControl('Inbox');
    await phone.captureScreen('05-inbox');
    await phone.page.getByRole('button', { name: /is low on stock/ }).click();
    await replenishStock(phone);
    await phone.pressControl('More actions');
    await phone.pressControl('Archive item');
    await phone.waitForText('This item is archived');
    await phone.captureScreen('08-archived');
  },
};
