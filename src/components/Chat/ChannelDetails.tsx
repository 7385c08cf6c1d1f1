import type { ReactNode } from 'react';
import { View } from 'react-native';

import BlockRow from './BlockRow';
import ChannelAdminRows from './ChannelAdminRows';
import ChannelIcon from './ChannelIcon';
import MissingAdminNotice from './MissingAdminNotice';
import { messageStyles } from './styles/messageStyles';
import type { ChannelResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useChannelMembers, useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { useRemoveChannelMember, useSetChannelMuted } from '../../hooks/Chat/useChannelSettings';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useMember } from '../../hooks/Common/useMembers';
import { useCurrentUser, useHasPermission } from '../../hooks/Common/useSession';
import { describeChannelAccess, getCounterpartId } from '../../utils/channels';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import DestructiveRow from '../Common/DestructiveRow';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';
import ScrollContent from '../Common/ScrollContent';
import ToggleRow from '../Common/ToggleRow';

interface ChannelDetailsProps {
  channel: ChannelResponse;
}

export default function ChannelDetails({ channel }: ChannelDetailsProps): ReactNode {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const isAdmin = useHasPermission('administer_workspace');
  const label = useGetChannelLabel()(channel);
  const members = useChannelMembers(channel);
  const counterpart = useMember(getCounterpartId(channel, userId));
  const setMuted = useSetChannelMuted(channel.id);
  const removeMember = useRemoveChannelMember(channel.id);
  const isPrivateChannel = channel.isPrivate && !channel.isDirect;
  const lacksAdmin = members.length > 0 && !members.some((member) => member.isAdmin);
  const params = { channelId: channel.id };

  return (
    <ScrollContent>
      <Card>
        <View style={messageStyles.cardRow}>
          <ChannelIcon channel={channel} isEmphasized />
          <View style={layout.fill}>
            <AppText variant="headline">{channel.name || label}</AppText>
            <AppText variant="label" color="textMuted">
              {counterpart?.email ?? describeChannelAccess(channel)}
            </AppText>
          </View>
        </View>
        {channel.topic !== '' && <AppText color="textSecondary">{channel.topic}</AppText>}
      </Card>
      {isPrivateChannel && lacksAdmin && <MissingAdminNotice channelId={channel.id} />}
      <RowGroup>
        <ListRow
          icon="account-multiple-outline"
          title="Members"
          aria-label={`Members, ${members.length}`}
          value={members.length.toLocaleString()}
          hasChevron
          onPress={() => navigation.navigate('ChannelMembers', params)}
        />
        <ListRow
          icon="paperclip"
          title="Files"
          hasChevron
          onPress={() => navigation.navigate('ChannelFiles', params)}
        />
        <ToggleRow
          control="switch"
          icon="bell-off-outline"
          title="Mute"
          subtitle="You’re notified only when someone mentions you."
          isChecked={channel.isMuted}
          onChange={setMuted.mutate}
        />
        {counterpart?.status === 'active' && <BlockRow userId={counterpart.userId} />}
      </RowGroup>
      {isAdmin && !channel.isDirect && <ChannelAdminRows channel={channel} />}
      {isPrivateChannel && (
        <RowGroup>
          <DestructiveRow
            icon="logout"
            label="Leave channel"
            title={`Leave ${label}?`}
            message="You won’t see its messages until an admin adds you again."
            confirmLabel="Leave"
            onConfirm={() => removeMember.mutate(userId)}
          />
        </RowGroup>
      )}
    </ScrollContent>
  );
}
