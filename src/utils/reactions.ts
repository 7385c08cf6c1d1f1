import { toggleItem } from './lists';
import type { MessageResponse, ReactionResponse } from '../api/generated';

export function hasReacted(message: MessageResponse, emoji: string, userId: string): boolean {
  return findReaction(message, emoji)?.userIds.includes(userId) ?? false;
}

/** Returns `message` as it will be once the server has added or removed the reaction. */
export function toggleReaction(
  message: MessageResponse,
  emoji: string,
  userId: string,
): MessageResponse {
  const existingReaction = findReaction(message, emoji);
  const reactions = existingReaction
    ? message.reactions.map((reaction) =>
        reaction === existingReaction
          ? { ...reaction, userIds: toggleItem(reaction.userIds, userId) }
          : reaction,
      )
    : [...message.reactions, { emoji, userIds: [userId] }];
  return { ...message, reactions: reactions.filter(({ userIds }) => userIds.length > 0) };
}

export function findReaction(
  message: MessageResponse,
  emoji: string,
): ReactionResponse | undefined {
  return message.reactions.find(
    (reaction) => removeVariationSelectors(reaction.emoji) === removeVariationSelectors(emoji),
  );
}

function removeVariationSelectors(emoji: string): string {
  return emoji.replaceAll('\ufe0f', '');
}
