import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import EmojiButton from './EmojiButton';
import EmojiCategoryBar, { EMOJI_TABS, type EmojiTab } from './EmojiCategoryBar';
import SkinToneBar, { SKIN_TONE_SAMPLES } from './SkinToneBar';
import { layout, sizes, spacing } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useSkinToneStore } from '../../stores/skinToneStore';
import { applySkinTone, listEmojis, searchEmojis } from '../../utils/emojis';
import AppText from '../Common/AppText';
import Divider from '../Common/Divider';
import SearchField from '../Common/SearchField';

interface EmojiBrowserProps {
  onSelect: (emoji: string) => void;
}

export default function EmojiBrowser({ onSelect }: EmojiBrowserProps): ReactNode {
  const { width } = useWindowDimensions();
  const { skinTone } = useSkinToneStore();
  const toneBar = useDisclosure();
  const [tab, setTab] = useState<EmojiTab>(EMOJI_TABS[0]);
  const [query, setQuery] = useState('');
  const emojis = useMemo(
    () => (query ? searchEmojis(query) : listEmojis(tab.groupKeys)),
    [query, tab],
  );

  function handleTabChange(selectedTab: EmojiTab): void {
    setQuery('');
    setTab(selectedTab);
  }

  function handleToneChange(selectedTone: number): void {
    toneBar.close();
    useSkinToneStore.setState({ skinTone: selectedTone });
  }

  return (
    <View style={styles.browser}>
      <View style={[layout.row, styles.search]}>
        <SearchField
          placeholder="Search emoji"
          value={query}
          onChangeText={setQuery}
          style={layout.fill}
        />
        <EmojiButton
          emoji={SKIN_TONE_SAMPLES[skinTone]?.emoji ?? ''}
          label="Change skin tone"
          onPress={toneBar.isOpen ? toneBar.close : toneBar.open}
        />
      </View>
      {toneBar.isOpen ? (
        <SkinToneBar selectedTone={skinTone} onChange={handleToneChange} />
      ) : (
        <EmojiCategoryBar selectedTab={query ? null : tab} onChange={handleTabChange} />
      )}
      <Divider />
      <FlashList
        // A new list starts at its top.
        key={query || tab.label}
        data={emojis}
        numColumns={Math.floor((width - 2 * spacing.sm) / sizes.minTouchTarget)}
        keyExtractor={({ emoji }) => emoji}
        renderItem={({ item }) => (
          <EmojiButton
            emoji={applySkinTone(item, skinTone)}
            label={item.label}
            onPress={() => onSelect(applySkinTone(item, skinTone))}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={layout.screenContent}>
            No emoji matches your search.
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flexShrink: 1, height: 400 },
  search: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  grid: { padding: spacing.sm },
});
