import type { ReactNode } from 'react';

export default function InventoryMenuRow(): ReactNode {
  return null;
}
