import type { GroupKey } from 'emojibase';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { colors, layout, sizes, spacing } from '../../config/theme';
import type { IconName } from '../../types/icons';
import Icon from '../Common/Icon';

export interface EmojiTab {
  label: string;
  icon: IconName;
  groupKeys: readonly GroupKey[];
}

export const EMOJI_TABS = [
  { label: 'Smileys', icon: 'emoticon-outline', groupKeys: ['smileys-emotion'] },
  { label: 'People', icon: 'hand-wave-outline', groupKeys: ['people-body'] },
  { label: 'Animals and nature', icon: 'leaf', groupKeys: ['animals-nature'] },
  { label: 'Food and drink', icon: 'food-apple-outline', groupKeys: ['food-drink'] },
  {
    label: 'Activities and travel',
    icon: 'basketball',
    groupKeys: ['activities', 'travel-places'],
  },
  { label: 'Objects', icon: 'lightbulb-outline', groupKeys: ['objects'] },
  { label: 'Symbols', icon: 'shape-outline', groupKeys: ['symbols'] },
  { label: 'Flags', icon: 'flag-outline', groupKeys: ['flags'] },
] as const satisfies EmojiTab[];

interface EmojiCategoryBarProps {
  /** Null during a search. */
  selectedTab: EmojiTab | null;
  onChange: (tab: EmojiTab) => void;
}

export default function EmojiCategoryBar({
  selectedTab,
  onChange,
}: EmojiCategoryBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {EMOJI_TABS.map((tab) => (
        <Pressable
          key={tab.label}
          role="tab"
          aria-label={tab.label}
          aria-selected={tab === selectedTab}
          onPress={() => onChange(tab)}
          style={({ pressed }) => [
            layout.center,
            styles.tab,
            tab === selectedTab && styles.selectedTab,
            pressed && layout.pressed,
          ]}
        >
          <Icon name={tab.icon} color={tab === selectedTab ? 'accent' : 'textMuted'} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    // At this width a 320-point screen cuts through an icon, which shows that the bar scrolls.
    width: 46.5,
    height: sizes.minTouchTarget,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
