import { useHuddleController } from './useHuddleController';
import { useAppNavigation } from '../Common/useAppNavigation';

/** Returns a function that starts, joins or returns to a channel's huddle. */
export function useJoinHuddle(): (channelId: string) => void {
  const navigation = useAppNavigation();
  const controller = useHuddleController();
  return (channelId) => {
    void controller.join(channelId);
    navigation.navigate('Huddle');
  };
}
