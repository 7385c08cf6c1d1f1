import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import Icon from './Icon';
import ListRow, { type ListRowProps } from './ListRow';
import { colors } from '../../config/theme';
import { playHaptic } from '../../services/feedback';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  /** A switch is a setting, and a checkbox is one choice among several. */
  control: 'switch' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export default function ToggleRow({
  control,
  isChecked,
  isDisabled,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactNode {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <ListRow
      {...rowProps}
      role={control}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isChecked}
      disabled={isDisabled}
      subtitleLineCount={3}
      onPress={handlePress}
      trailing={
        control === 'switch' ? (
          <View aria-hidden style={styles.switch}>
            <Switch value={isChecked} disabled={isDisabled} color={colors.accent} />
          </View>
        ) : (
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked && !isDisabled ? 'accent' : 'textMuted'}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
