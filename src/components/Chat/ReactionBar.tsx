import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import ReactionChip from './ReactionChip';
import { CHIP_HIT_SLOP, reactionStyles } from './styles/reactionStyles';
import type { MessageResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { MessageHandlers } from '../../types/chat';
import { findReaction } from '../../utils/reactions';
import Icon from '../Common/Icon';

interface ReactionBarProps {
  message: MessageResponse;
  isReadOnly: boolean;
  handlers: MessageHandlers;
}

/** Give it the message's id as `key`, so that a recycled row animates nothing. */
export default function ReactionBar({
  message,
  isReadOnly,
  handlers,
}: ReactionBarProps): ReactNode {
  const userId = useCurrentUser().id;
  const [initialMessage] = useState(message);
  if (message.reactions.length === 0) {
    return null;
  }
  return (
    <View style={reactionStyles.bar}>
      {message.reactions.map(({ emoji, userIds }) => (
        <ReactionChip
          key={emoji}
          emoji={emoji}
          count={userIds.length}
          initialCount={findReaction(initialMessage, emoji)?.userIds.length ?? 0}
          isOwn={userIds.includes(userId)}
          isDisabled={isReadOnly}
          onPress={() => handlers.toggleReaction(message, emoji)}
          onLongPress={() => handlers.openReactionList(message)}
        />
      ))}
      {!isReadOnly && (
        <Pressable
          role="button"
          aria-label="Add a reaction"
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => handlers.openEmojiPicker(message)}
          style={({ pressed }) => [reactionStyles.chip, pressed && layout.pressed]}
        >
          <Icon name="emoticon-plus-outline" size={16} color="textMuted" />
        </Pressable>
      )}
    </View>
  );
}
