import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChannelIcon from './ChannelIcon';
import type { ChannelResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { describeChannelAccess } from '../../utils/channels';
import AppText from '../Common/AppText';

interface ConversationIntroProps {
  channel: ChannelResponse;
}

/** Shown above a conversation's first message. */
export default function ConversationIntro({ channel }: ConversationIntroProps): ReactNode {
  const label = useGetChannelLabel()(channel);
  return (
    <View style={styles.intro}>
      <ChannelIcon channel={channel} isEmphasized />
      <AppText variant="headline" style={styles.title}>
        {channel.isDirect ? `Your conversation with ${label}` : `Welcome to ${label}`}
      </AppText>
      <AppText variant="label" color="textMuted">
        {channel.topic || describeChannelAccess(channel)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  title: { marginTop: spacing.sm },
});
