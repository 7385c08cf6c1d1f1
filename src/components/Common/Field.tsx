import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from './AppText';
import FieldError from './FieldError';
import { layout } from '../../config/theme';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Muted text at the right of the label, such as "Optional". */
  detail?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a form control. */
export default function Field({
  label,
  isLabelHidden,
  detail,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={layout.spreadRow}>
          <AppText variant="label" weight="medium" color="textSecondary" style={layout.shrink}>
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="label" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="label" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
