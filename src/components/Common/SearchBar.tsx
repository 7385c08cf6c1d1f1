import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import SearchField from './SearchField';
import { spacing } from '../../config/theme';

/** A `SearchField` with the margins that it has above a full-width list. */
export default function SearchBar(props: ComponentProps<typeof SearchField>): ReactNode {
  return <SearchField style={styles.bar} {...props} />;
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.sm },
});
