import type { EventBatch } from '../../api/generated';
import type { ConversationKey } from '../../types/chat';

type TypingFrame = { type: 'typing' } & ConversationKey;

interface HuddleSignalFrame {
  type: 'huddle.signal';
  senderId: string;
  recipientId: string;
  signal: string;
}

export type ServerFrame =
  EventBatch | { type: 'pong' } | (TypingFrame & { userId: string }) | HuddleSignalFrame;

export type ClientFrame =
  | { type: 'ping' }
  | TypingFrame
  | { type: 'huddle.presence'; participantId: string | null }
  | HuddleSignalFrame;

export interface AuthenticateFrame {
  token: string;
  workspaceId: string;
  afterSequence: number | undefined;
}
