import type { InventoryCategoryResponse } from '../../../src/api/generated';
import type { Phone, Scenarios } from '../Phone';

async function openInventory(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl('Inventory');
}

async function openCategories(phone: Phone): Promise<void> {
  await phone.pressControl('More actions');
  await phone.pressControl('Manage categories');
}

export const scenarios: Scenarios = {
  async list(phone) {
    await phone.signIn('tomas');
    await openInventory(phone);
    await phone.captureScreen('list');
    await phone.pressControl('Room controller');
    await phone.captureScreen('item');
    await phone.pressControl('Edit item');
    await phone.captureScreen('item-form');
    await phone.pressControl('Close');
    await phone.pressControl('Remove');
    await phone.fillField('Quantity removed', '600');
    await phone.pressControl('Remove stock');
    await phone.captureScreen('movement-error');
  },

  async categories(phone) {
    await phone.signIn('tomas');
    await openInventory(phone);
    await phone.fillField('Search by name or SKU', 'zebra');
    await phone.waitForText('No matching items');
    await phone.captureScreen('search-empty');
    await openCategories(phone);
    await phone.captureScreen('categories');
    await phone.pressControl('Fixtures');
    await phone.captureScreen('category-form');
  },

  async withoutOperationsRole(phone) {
    await phone.signIn('noor');
    await openInventory(phone);
    await phone.pressControl('LED driver');
    await phone.captureScreen('item-read-only');
  },

  async newWorkspace(phone) {
    await phone.signUp();
    await openInventory(phone);
    await phone.captureScreen('empty');
    await openCategories(phone);
    await phone.captureScreen('categories-empty');
    await phone.pressControl('Back');
    const category = await phone.callApi<InventoryCategoryResponse>(
      'POST',
      '/inventory/categories',
      { name: 'Stainless fixings for outdoor and marine installations' },
    );
    await phone.callApi('POST', '/inventory/items', {
      categoryId: category.id,
      sku: 'FIX-A4-316-M6-040-DIN933-BULK',
      name: 'Hexagon head screw, fully threaded, A4 stainless steel',
      quantity: 123_456_789,
      reorderLevel: 200_000_000,
      unit: 'cartons of twenty',
      salePrice: '999999999999.99',
    });
    await phone.waitForText('Hexagon');
    await phone.captureScreen('list-long');
    await phone.pressControl('Hexagon');
    await phone.captureScreen('item-long');
    await phone.page.getByText('History').scrollIntoViewIfNeeded();
    await phone.page.getByText(/\d after/).scrollIntoViewIfNeeded();
    await phone.captureScreen('history-long');
  },

  async loadStates(phone) {
    await phone.signIn('tomas');
    await phone.captureLoadStates('list', /api\/inventory/, () => openInventory(phone));
    await phone.captureLoadStates('categories', /api\/inventory\/categories/, async () => {
      await openInventory(phone);
      await openCategories(phone);
    });
    await phone.captureLoadStates('item', /api\/inventory\/items\//, async () => {
      await openInventory(phone);
      await phone.pressControl('LED driver');
    });
  },
};
