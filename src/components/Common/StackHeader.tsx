import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import { MAX_BAR_FONT_SCALE, spacing } from '../../config/theme';

interface StackHeaderProps {
  /** Text, or inline text elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  backIcon?: 'chevron-left' | 'close';
  /** Up to three actions. */
  children?: ReactNode;
}

export default function StackHeader({
  title,
  subtitle,
  backIcon = 'chevron-left',
  children,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isClose = backIcon === 'close';
  return (
    <HeaderBar>
      <IconButton
        icon={backIcon}
        label={isClose ? 'Close' : 'Back'}
        size={isClose ? 24 : 28}
        color="textPrimary"
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, padding: spacing.xs } });
