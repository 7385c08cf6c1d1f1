import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProviderName } from '../../api/generated';
import { colors, spacing } from '../../config/theme';
import type { ApiMutation } from '../../hooks/Common/useApiMutation';
import { PROVIDER_LABELS } from '../../utils/providers';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

interface ProviderButtonsProps {
  providers: ProviderName[];
  mutation: ApiMutation<ProviderName>;
  hasDivider?: boolean;
}

export default function ProviderButtons({
  providers,
  mutation,
  hasDivider = true,
}: ProviderButtonsProps): ReactNode {
  if (providers.length === 0) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {hasDivider && (
        <View style={styles.divider}>
          <View style={styles.line} />
          <AppText color="textMuted">or</AppText>
          <View style={styles.line} />
        </View>
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDER_LABELS[provider]}`}
          icon={provider}
          variant="secondary"
          isLoading={mutation.isPending && mutation.variables === provider}
          onPress={() => mutation.isPending || mutation.mutate(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
});
