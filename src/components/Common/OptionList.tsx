import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import SearchField from './SearchField';
import { spacing } from '../../config/theme';
import { containsText } from '../../utils/text';

export const MIN_SEARCHABLE_OPTION_COUNT = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** An icon or avatar. */
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  isSearchable: boolean;
  renderOption: (option: Option<Value>) => ReactElement;
}

export default function OptionList<Value>({
  options,
  isSearchable,
  renderOption,
}: OptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField placeholder="Search" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={options.filter(({ label, description = '' }) =>
          containsText(`${label} ${description}`, query),
        )}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.empty}>
            {query ? 'Nothing matches your search.' : 'Nothing to choose from yet.'}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { padding: spacing.xl },
});
