import { create } from 'zustand';

import type { PushPayload } from '../services/push';

interface LaunchState {
  inviteCode: string | null;
  notification: PushPayload | null;
}

/** What a link or a tapped notification asked for, until a screen can act on it. */
export const useLaunchStore = create<LaunchState>(() => ({ inviteCode: null, notification: null }));
