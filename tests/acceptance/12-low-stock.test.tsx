import { screen, within } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/actions';
import { createAdmin } from '../support/api';
import { openInventory } from '../support/inventory';
import { launchApp } from '../support/phone';

test('an item with quantity 5 and reorder level 5 is low stock', async () => {
  await launchApp(await createAdmin());
  await openInventory();
  await pressControl('Add item');
  await fillField('Name', 'Room controller');
  await fillField('SKU', 'EL-0310');
  await pressControl('Category');
  await fillField('Category name', 'Electronics');
  await pressControl('Save category');
  await fillField('Quantity', '5');
  await fillField('Reorder level', '5');

  await pressControl('Save item');

  const row = await screen.findByRole('button', { name: /^Room controller/ });
  expect(within(row).getByText('Low stock')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Dashboard');
  await pressControl('Management, Dashboard');
  await pressControl('Operations', 'radio');
  await screen.findByText('Lowest stock against reorder level');
  expect(screen.getByRole('button', { name: 'Low-stock items: 1' })).toBeOnTheScreen();
});
