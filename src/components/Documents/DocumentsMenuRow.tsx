import type { ReactNode } from 'react';

export default function DocumentsMenuRow(): ReactNode {
  return null;
}
