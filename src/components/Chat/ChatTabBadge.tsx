import type { ReactNode } from 'react';

export default function ChatTabBadge(): ReactNode {
  return null;
}
