import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChannelResponse, HuddleResponse } from '../../api/generated';
import { colors, layout } from '../../config/theme';
import { useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { useElapsedSeconds } from '../../hooks/Huddles/useElapsedSeconds';
import { useJoinHuddle } from '../../hooks/Huddles/useJoinHuddle';
import { useIsInHuddle } from '../../hooks/Huddles/useLiveHuddles';
import { formatCallDuration } from '../../utils/huddleTime';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import AvatarGroup from '../Common/AvatarGroup';
import Button from '../Common/Button';
import IconTile from '../Common/IconTile';
import PressableRow from '../Common/PressableRow';

const MIN_WIDTH_FOR_AVATARS = 375;

interface LiveHuddleRowProps {
  channel: ChannelResponse;
  huddle: HuddleResponse;
}

export default function LiveHuddleRow({ channel, huddle }: LiveHuddleRowProps): ReactNode {
  const getChannelLabel = useGetChannelLabel();
  const joinHuddle = useJoinHuddle();
  const elapsedSeconds = useElapsedSeconds(huddle.startedAt);
  const { width, fontScale } = useWindowDimensions();
  const actionLabel = useIsInHuddle(channel.id) ? 'Open' : 'Join';
  const title = channel.name || getChannelLabel(channel);

  return (
    <PressableRow style={styles.row}>
      <IconTile icon="headphones" color="success" fill="background" />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="label" color="success" numberOfLines={1}>
          {joinDetails('Live huddle', formatCallDuration(elapsedSeconds))}
        </AppText>
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_AVATARS && (
        <AvatarGroup userIds={huddle.participants.map(({ userId }) => userId)} fill="surface" />
      )}
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} huddle, ${title}`}
        variant="success"
        isCompact
        onPress={() => joinHuddle(channel.id)}
      />
    </PressableRow>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 72, backgroundColor: colors.surface } });
