import type { ReactNode } from 'react';

interface HuddleHostProps {
  children: ReactNode;
}

export default function HuddleHost({ children }: HuddleHostProps): ReactNode {
  return children;
}
