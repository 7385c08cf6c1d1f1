import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import PressableRow, { type PressableRowProps } from './PressableRow';
import { type ColorName, spacing } from '../../config/theme';
import type { IconName } from '../../types/icons';

export interface ListRowProps extends PressableRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Muted text at the right. */
  value?: string;
  icon?: IconName;
  /** Colours the title and the icon, as for a destructive row. */
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export default function ListRow({
  title,
  subtitle,
  subtitleLineCount = 1,
  value,
  icon,
  color,
  leading,
  trailing,
  hasChevron,
  ...rowProps
}: ListRowProps): ReactNode {
  return (
    <PressableRow {...rowProps}>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'textMuted'} />}
      <View style={styles.titles}>
        <AppText variant="bodyMedium" color={color} numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </View>
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '40%' },
  chevron: { marginLeft: -spacing.xs, marginRight: -6 },
});
