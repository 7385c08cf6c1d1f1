import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { newConversationStyles } from './styles/newConversationStyles';
import { openDirectConversationBodyUserIdsMax } from '../../api/generated/requestSchemas';
import ActionBar from '../../components/Common/ActionBar';
import Button from '../../components/Common/Button';
import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import { createMemberOption } from '../../components/Common/MemberPickerSheet';
import OptionList from '../../components/Common/OptionList';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import ToggleRow from '../../components/Common/ToggleRow';
import { useOpenDirectConversation } from '../../hooks/Chat/useChannelForms';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';
import { toggleItem } from '../../utils/lists';

export default function NewConversationScreen({
  navigation,
}: ScreenProps<'NewConversation'>): ReactNode {
  const ownUserId = useCurrentUser().id;
  const members = useActiveMembers();
  const openConversation = useOpenDirectConversation();
  const [userIds, setUserIds] = useState<string[]>([]);
  const options = (members.data ?? [])
    .filter(({ userId }) => userId !== ownUserId)
    .map(createMemberOption);
  const isFull = userIds.length === openDirectConversationBodyUserIdsMax;

  return (
    <Screen
      header={
        <StackHeader
          title="New message"
          subtitle={`Choose up to ${openDirectConversationBodyUserIdsMax} people`}
          backIcon="close"
        />
      }
      offlineMessage="You can start a conversation when you reconnect."
      fill="surface"
      footer={
        options.length > 0 && (
          <ActionBar>
            <Button
              label="Start conversation"
              isDisabled={userIds.length === 0}
              isLoading={openConversation.isPending}
              onPress={() => openConversation.mutate(userIds)}
            />
          </ActionBar>
        )
      }
    >
      <QueryBoundary query={members}>
        {() =>
          options.length === 0 ? (
            <EmptyState
              illustration={<ListIllustration icon="account-plus-outline" />}
              title="It’s just you so far"
              message="Invite your teammates, then write to them here."
              action={{
                label: 'Invite teammates',
                onPress: () => navigation.replace('InviteMembers'),
              }}
            />
          ) : (
            <View style={newConversationStyles.list}>
              <OptionList
                options={options}
                isSearchable
                renderOption={({ value, label, leading }) => (
                  <ToggleRow
                    control="checkbox"
                    title={label}
                    leading={leading}
                    isChecked={userIds.includes(value)}
                    isDisabled={isFull && !userIds.includes(value)}
                    onChange={() => setUserIds(toggleItem(userIds, value))}
                  />
                )}
              />
            </View>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
