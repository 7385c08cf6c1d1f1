import type { EventBatch } from '../../api/generated';

export type ServerFrame = EventBatch | { type: 'pong' };

export type ClientFrame = { type: 'ping' };

export interface AuthenticateFrame {
  token: string;
  workspaceId: string;
  afterSequence: number | undefined;
}
