import { useHuddleController } from './useHuddleController';
import { selectActiveChannelId, useHuddleStore } from '../../stores/huddleStore';
import { useAppNavigation } from '../Common/useAppNavigation';

/** Returns a function that starts, joins or returns to a channel's huddle. */
export function useJoinHuddle(): (channelId: string) => void {
  const navigation = useAppNavigation();
  const controller = useHuddleController();
  return (channelId) => {
    const activeChannelId = selectActiveChannelId(useHuddleStore.getState());
    if (activeChannelId && activeChannelId !== channelId) {
      navigation.navigate('Huddle', { nextChannelId: channelId });
      return;
    }
    void controller.join(channelId);
    navigation.navigate('Huddle');
  };
}
