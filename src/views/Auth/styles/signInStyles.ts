import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', marginVertical: -10, marginRight: -spacing.sm },
});
