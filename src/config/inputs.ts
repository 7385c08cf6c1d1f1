import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Keyboard and autofill settings for each kind of text input. */
export const inputPresets = {
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  currentPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
} as const satisfies Record<string, TextInputProps>;

/** Makes the return key move on without closing the keyboard. */
export function getNextFieldProps(
  focusNextField: () => void,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
