import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MessageResponse } from '../../api/generated';
import { colors, layout, radius, sizes, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { MessageHandlers } from '../../types/chat';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const CHIP_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

interface ReactionBarProps {
  message: MessageResponse;
  handlers: MessageHandlers;
}

export default function ReactionBar({ message, handlers }: ReactionBarProps): ReactNode {
  const userId = useCurrentUser().id;
  return (
    <View style={styles.bar}>
      {message.reactions.map(({ emoji, userIds }) => {
        const isOwn = userIds.includes(userId);
        return (
          <Pressable
            key={emoji}
            role="button"
            aria-label={`${emoji} ${userIds.length}`}
            aria-selected={isOwn}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() => handlers.toggleReaction(message, emoji)}
            style={({ pressed }) => [
              styles.chip,
              isOwn && styles.ownChip,
              pressed && layout.pressed,
            ]}
          >
            <AppText variant="label">{emoji}</AppText>
            <AppText
              variant="caption"
              weight="semibold"
              color={isOwn ? 'textPrimary' : 'textSecondary'}
            >
              {userIds.length}
            </AppText>
          </Pressable>
        );
      })}
      <Pressable
        role="button"
        aria-label="Add a reaction"
        hitSlop={CHIP_HIT_SLOP}
        onPress={() => handlers.openEmojiPicker(message)}
        style={({ pressed }) => [styles.chip, pressed && layout.pressed]}
      >
        <Icon name="emoticon-plus-outline" size={16} color="textMuted" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch target ends at its parent's edge, so the padding holds the chips' hit slop.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: spacing.sm,
    marginBottom: -6,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: sizes.minTouchTarget,
    minHeight: 28,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  ownChip: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
});
