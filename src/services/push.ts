export interface PushPayload {
  workspaceId: string;
  notificationId: string;
}

/** Implement this for a push vendor, and hand it in from index.ts. See docs/deployment.md. */
export interface PushService {
  /** Asks for permission, and resolves with the device's token, or null if it is refused. */
  registerToken(): Promise<string | null>;
  /** Reports each tapped notification, also one that launched the app. Returns its unsubscription. */
  addNotificationListener(listener: (payload: PushPayload) => void): () => void;
}
