import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const newConversationStyles = StyleSheet.create({
  list: { flex: 1, paddingTop: spacing.lg },
});
