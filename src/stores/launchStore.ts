import { create } from 'zustand';

export interface NotificationTarget {
  workspaceId: string;
  /** Without it, the inbox opens. */
  notificationId?: string;
}

interface LaunchState {
  inviteCode: string | null;
  notification: NotificationTarget | null;
}

/** What a link or a tapped notification asked for, until a screen can act on it. */
export const useLaunchStore = create<LaunchState>(() => ({ inviteCode: null, notification: null }));
