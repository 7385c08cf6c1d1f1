import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import LaneGraphic from './LaneGraphic';
import { colors, layout, spacing, MAX_BAR_FONT_SCALE } from '../../config/theme';
import AppText from '../Common/AppText';
import Button, { type ButtonProps } from '../Common/Button';

// Keeps the submit button in view under the last field.
const KEYBOARD_CLEARANCE = 140;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  footerPrompt: string;
  footerAction: ButtonProps;
  children: ReactNode;
}

export default function AuthLayout({
  title,
  subtitle,
  footerPrompt,
  footerAction,
  children,
}: AuthLayoutProps): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        contentContainerStyle={styles.content}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.topSpace} />
        <LaneGraphic />
        <View style={styles.titles}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
        <View style={styles.form}>{children}</View>
        <View style={[layout.center, styles.footer]}>
          <AppText color="textSecondary">{footerPrompt}</AppText>
          <Button variant="text" {...footerAction} />
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  topSpace: { flexGrow: 2, minHeight: spacing.lg, maxHeight: 56 },
  titles: { gap: spacing.xs, marginTop: spacing.xl, marginBottom: spacing.xxl },
  form: { flexGrow: 1, gap: spacing.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.lg },
});
