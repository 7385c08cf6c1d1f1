import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionBar from './ActionBar';
import Button, { type ButtonProps } from './Button';
import DiscardChangesGuard from './DiscardChangesGuard';
import OfflineBanner from './OfflineBanner';
import StackHeader from './StackHeader';
import { colors, layout } from '../../config/theme';
import type { FormStatus } from '../../hooks/Common/useApiForm';

// Leaves room under the focused field for its error message.
const FIELD_CLEARANCE = 56;

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  children: ReactNode;
  headerActions?: ReactNode;
  /** Shown above the submit button while the keyboard is closed. */
  summary?: ReactNode;
  /** False for a form with full-width rows and section headers. */
  isPadded?: boolean;
  discardTitle?: string;
  discardMessage?: string;
  offlineMessage?: string;
}

export default function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  submitVariant,
  children,
  headerActions,
  summary,
  isPadded = true,
  discardTitle,
  discardMessage,
  offlineMessage = 'You can save this when you reconnect.',
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[layout.fill, { paddingBottom: insets.bottom }]}>
      <StackHeader title={title} subtitle={subtitle} backIcon="close">
        {headerActions}
      </StackHeader>
      <OfflineBanner message={offlineMessage} />
      <KeyboardAwareScrollView
        style={styles.scrollView}
        contentContainerStyle={isPadded && layout.screenContent}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar summary={!isKeyboardVisible && summary}>
          <Button
            label={submitLabel}
            variant={submitVariant}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ActionBar>
      </KeyboardStickyView>
      <DiscardChangesGuard
        hasUnsavedChanges={form.hasUnsavedChanges}
        title={discardTitle}
        message={discardMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1, backgroundColor: colors.surface } });
