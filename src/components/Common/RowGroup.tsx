import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Divider from './Divider';
import { type ColorName, colors, layout, radius } from '../../config/theme';

interface RowGroupProps {
  children: ReactNode;
  title?: string;
  footnote?: string;
  fill?: ColorName;
}

/** A card of rows with dividers between them. */
export default function RowGroup({
  children,
  title,
  footnote,
  fill = 'surface',
}: RowGroupProps): ReactNode {
  return (
    <View style={layout.stack}>
      {title && (
        <AppText role="heading" variant="label" weight="medium" color="textSecondary">
          {title}
        </AppText>
      )}
      <View style={[styles.rows, { backgroundColor: colors[fill] }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
      {footnote && (
        <AppText variant="label" color="textMuted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { borderRadius: radius.xl, overflow: 'hidden' } });
