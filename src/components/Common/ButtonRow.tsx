import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ListRow, { type ListRowProps } from './ListRow';
import { spacing } from '../../config/theme';

interface ButtonRowProps extends ListRowProps {
  button: ReactNode;
}

/** A row with a button beside it, since a screen reader cannot reach a button inside another. */
export default function ButtonRow({ button, ...rowProps }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <ListRow {...rowProps} style={styles.row} />
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingRight: spacing.sm },
});
