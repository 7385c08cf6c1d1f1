import type { OutboxEntry } from './outbox';
import type { FileAssetResponse, MessageResponse } from '../api/generated';

/** A channel, or one thread in it. */
export interface ConversationKey {
  channelId: string;
  threadId: string | null;
}

export type PendingMessage = OutboxEntry<'message.create'>;

/** Text as it is typed, with "@Name" for a mention. */
export interface Draft {
  text: string;
  /** The members chosen from the suggestions, which tells apart two with the same name. */
  mentionedUserIds: string[];
}

/** One stable object for all rows of a list. */
export interface MessageHandlers {
  openActions: (message: MessageResponse) => void;
  openEmojiPicker: (message: MessageResponse) => void;
  openImage: (file: FileAssetResponse) => void;
  openReactionList: (message: MessageResponse) => void;
  openThread: (message: MessageResponse) => void;
  toggleReaction: (message: MessageResponse, emoji: string) => void;
}
