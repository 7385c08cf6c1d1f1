import { openTab, pressControl } from './actions';

export async function openInventory() {
  await openTab('More');
  await pressControl(/^Inventory/);
}
