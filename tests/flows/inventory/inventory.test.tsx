import { screen } from '@testing-library/react-native';

import { fillField, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { openInventory } from '../../support/inventory';
import { launchApp } from '../../support/phone';

async function createStock() {
  const admin = await createAdmin();
  const category = await admin.callApi('POST', '/inventory/categories', { name: 'Fixings' });
  for (const [sku, name, quantity] of [
    ['0017', 'Bolt', 10],
    ['0018', 'Nut', 1],
  ]) {
    await admin.callApi('POST', '/inventory/items', {
      categoryId: category.id,
      sku,
      name,
      quantity,
      reorderLevel: 2,
      unit: 'pcs',
    });
  }
  return admin;
}

async function openList(user) {
  const phone = await launchApp(user);
  await openInventory();
  await screen.findByText('Bolt');
  return phone;
}

async function openBolt(user) {
  const phone = await openList(user);
  await pressControl(/^Bolt/);
  await screen.findByText('Opening stock');
  return phone;
}

test('a search by SKU narrows the list', async () => {
  await openList(await createStock());

  await fillField('Search by name or SKU', '0018');

  await waitForTextToDisappear('Bolt');
  expect(screen.getByText('Nut')).toBeOnTheScreen();
});

test('the low-stock filter narrows the list', async () => {
  await openList(await createStock());

  await pressControl('Low stock, 1');

  await waitForTextToDisappear('Bolt');
  expect(screen.getByText('Nut')).toBeOnTheScreen();
});

test.each([
  ['Receive', 'Quantity received', 'Receive stock', 14],
  ['Remove', 'Quantity removed', 'Remove stock', 6],
  ['Count', 'Quantity counted', 'Record count', 4],
])(
  '%s with 4 changes the stock and its history',
  async (action, label, submitLabel, expectedQuantity) => {
    await openBolt(await createStock());

    await pressControl(action);
    await fillField(label, '4');
    await pressControl(submitLabel);

    expect(await screen.findByLabelText(`Available: ${expectedQuantity} pcs`)).toBeOnTheScreen();
    expect(await screen.findByText(`${expectedQuantity} after`)).toBeOnTheScreen();
  },
);

test('removing more than is in stock gets a field error', async () => {
  await openBolt(await createStock());

  await pressControl('Remove');
  await fillField('Quantity removed', '11');
  await pressControl('Remove stock');

  expect(await screen.findByHintText('Only 10 pcs in stock.')).toHaveDisplayValue('11');
});

test('an edit sets the sale price', async () => {
  await openBolt(await createStock());

  await pressControl('Edit item');
  await fillField('Sale price', '1.50');
  await pressControl('Save item');

  expect(await screen.findByLabelText(/^Sale price: .*1\.50/)).toBeOnTheScreen();
});

test('an archived item moves to the Archived filter', async () => {
  await openBolt(await createStock());

  await pressControl('More actions');
  await pressControl('Archive item');
  await pressControl('Back');
  await pressControl('Archived, 1');

  await waitForTextToDisappear('Nut');
  expect(screen.getByText('Bolt')).toBeOnTheScreen();
});

test('a member without the operations role sees no stock actions', async () => {
  await openBolt(await (await createStock()).addMember());

  expect(screen.queryByRole('button', { name: /^(Receive|Remove|Count|Edit item)$/ })).toBeNull();
});
