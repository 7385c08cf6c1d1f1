import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, layout, spacing } from '../../config/theme';
import type { IconName } from '../../types/icons';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import IconTile from '../Common/IconTile';

export interface StatusCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** One state of a record, such as its signature or delivery, with the actions that follow. */
export default function StatusCard({
  icon,
  color,
  title,
  message,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} fill="background" />
        <View style={layout.fill}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="label" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
});
