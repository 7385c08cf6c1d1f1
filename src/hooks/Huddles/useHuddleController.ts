import { createContext, use } from 'react';

import type { HuddleController } from '../../sync/huddles/HuddleController';

export const HuddleControllerContext = createContext<HuddleController | null>(null);

export function useHuddleController(): HuddleController {
  const controller = use(HuddleControllerContext);
  if (!controller) {
    throw new Error('useHuddleController was called outside HuddleHost');
  }
  return controller;
}
