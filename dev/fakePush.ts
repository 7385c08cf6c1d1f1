import { randomUUID } from 'expo-crypto';

import type { AppLinks } from '../src/services/appLinks';
import type { PushService } from '../src/services/push';

/** The dev worker prints a link for each push. Opening that link counts as tapping it. */
export function createFakePush(appLinks: AppLinks): PushService {
  const token = `dev-${randomUUID()}`;
  return {
    registerToken: async () => token,
    addNotificationListener: (listener) =>
      appLinks.addListener((url) => {
        const [, workspaceId, notificationId] = /\/\/push\/([\w-]+)\/([\w-]+)$/.exec(url) ?? [];
        if (workspaceId && notificationId) {
          listener({ workspaceId, notificationId });
        }
      }),
  };
}
