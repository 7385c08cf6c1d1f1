import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InviteResponse } from '../../api/generated';
import { colors, radius, spacing } from '../../config/theme';
import { useInviteSharing } from '../../hooks/Members/useInviteSharing';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import ButtonGroup from '../Common/ButtonGroup';
import Card from '../Common/Card';

interface InviteCardProps {
  invite: InviteResponse;
}

export default function InviteCard({ invite }: InviteCardProps): ReactNode {
  const { copyCode, shareLink } = useInviteSharing(invite);
  return (
    <Card>
      <AppText variant="bodyMedium">{invite.email}</AppText>
      <View style={styles.codeBox}>
        <AppText variant="title" align="center" selectable style={styles.code}>
          {invite.code}
        </AppText>
      </View>
      <ButtonGroup>
        <Button label="Copy code" variant="secondary" onPress={copyCode} />
        <Button label="Share link" variant="secondary" onPress={shareLink} />
      </ButtonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: { padding: spacing.lg, borderRadius: radius.md, backgroundColor: colors.background },
  code: { letterSpacing: 4 },
});
