import { useQueryClient } from '@tanstack/react-query';

import {
  type ChannelResponse,
  createChannel,
  openDirectConversation,
  updateChannel,
} from '../../api/generated';
import { createChannelBody } from '../../api/generated/requestSchemas';
import { addCachedChannel } from '../../sync/chat/channelCache';
import { pickChangedFields } from '../../utils/changedFields';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';

export type ChannelForm = SchemaForm<typeof createChannelBody>;

/** Creates a channel, or changes the name and topic of `channel`. */
export function useChannelForm(channel: ChannelResponse | undefined): ChannelForm {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useApiForm({
    schema: createChannelBody,
    defaultValues: {
      name: channel?.name ?? '',
      topic: channel?.topic ?? '',
      isPrivate: false,
      memberIds: [],
    },
    mutationFn: (values) =>
      channel
        ? updateChannel(
            channel.id,
            pickChangedFields({ name: values.name, topic: values.topic }, channel),
          )
        : createChannel(values),
    changes: ['channel.changed'],
    onSuccess: (savedChannel) => addCachedChannel(queryClient, savedChannel),
    onSaved: ({ id }) =>
      channel ? navigation.goBack() : navigation.replace('Channel', { channelId: id }),
  });
}

/** Replaces the current screen with the user's conversation with the given members. */
export function useOpenDirectConversation(): ApiMutation<string[], ChannelResponse> {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (userIds: string[]) => openDirectConversation({ userIds }),
    onSuccess(channel) {
      addCachedChannel(queryClient, channel);
      if (navigation.isFocused()) {
        navigation.replace('Channel', { channelId: channel.id });
      }
    },
  });
}
