import { type ReactElement, type ReactNode, useMemo } from 'react';

import ChannelRow from '../../components/Chat/ChannelRow';
import ChatIllustration from '../../components/Chat/ChatIllustration';
import { CHAT_OFFLINE_MESSAGE } from '../../components/Chat/Conversation';
import PendingMessageRow from '../../components/Chat/PendingMessageRow';
import ReportsButton from '../../components/Chat/ReportsButton';
import ActionSheet from '../../components/Common/ActionSheet';
import EmptyState from '../../components/Common/EmptyState';
import FloatingActionButton from '../../components/Common/FloatingActionButton';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SectionHeader from '../../components/Common/SectionHeader';
import TabHeader from '../../components/Common/TabHeader';
import LiveHuddleRow from '../../components/Huddles/LiveHuddleRow';
import { useChannels } from '../../hooks/Chat/useChannels';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useOutboxEntries } from '../../hooks/Common/useOutbox';
import { useHasPermission, useWorkspace } from '../../hooks/Common/useSession';
import { useLiveHuddles } from '../../hooks/Huddles/useLiveHuddles';
import { buildChannelRows, type ChannelListRow } from '../../utils/channels';

export default function ChannelListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useHasPermission('administer_workspace');
  const isAlone = useWorkspace().memberCount === 1;
  const channels = useChannels();
  const huddles = useLiveHuddles();
  const pendingMessages = useOutboxEntries(['message.create']);
  const createSheet = useDisclosure();
  const rows = useMemo(
    () => buildChannelRows(channels.data ?? [], huddles ?? [], pendingMessages),
    [channels.data, huddles, pendingMessages],
  );
  const openChannelForm = (): void => navigation.navigate('ChannelForm');
  const openNewConversation = (): void => navigation.navigate('NewConversation');

  const emptyState = isAdmin ? (
    <EmptyState
      illustration={<ChatIllustration />}
      title="Start the conversation"
      message="Give each team or topic a channel for its messages, files and huddles."
      action={{ label: 'Create channel', icon: 'plus', onPress: openChannelForm }}
      secondaryAction={
        isAlone
          ? { label: 'Invite teammates', onPress: () => navigation.navigate('InviteMembers') }
          : { label: 'Send a direct message', onPress: openNewConversation }
      }
    />
  ) : (
    <EmptyState
      illustration={<ChatIllustration />}
      title="No channels yet"
      message="Admins create channels. Meanwhile, you can write to a teammate."
      action={{ label: 'New message', icon: 'plus', onPress: openNewConversation }}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Chat">{isAdmin && <ReportsButton />}</TabHeader>}
      offlineMessage={CHAT_OFFLINE_MESSAGE}
    >
      <QueryList
        query={channels}
        rows={rows}
        emptyState={emptyState}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
      />
      {rows.length > 0 && (
        <FloatingActionButton
          label="New conversation"
          onPress={isAdmin ? createSheet.open : openNewConversation}
        />
      )}
      <ActionSheet
        isOpen={createSheet.isOpen}
        onClose={createSheet.close}
        actions={[
          { label: 'New message', icon: 'message-outline', onPress: openNewConversation },
          { label: 'New channel', icon: 'pound', onPress: openChannelForm },
        ]}
      />
    </Screen>
  );
}

function renderRow({ item: row }: { item: ChannelListRow }): ReactElement {
  switch (row.type) {
    case 'header':
      return <SectionHeader title={row.title} detail={row.detail} />;
    case 'huddle':
      return <LiveHuddleRow channel={row.channel} huddle={row.huddle} />;
    case 'unsent':
      return <PendingMessageRow key={row.key} entry={row.entry} />;
    case 'channel':
      return <ChannelRow channel={row.channel} />;
  }
}
