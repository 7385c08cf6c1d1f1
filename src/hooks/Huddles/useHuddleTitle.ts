import { useHuddleStore } from '../../stores/huddleStore';
import { useChannelLabel } from '../Chat/useChannels';

/** Returns "Huddle in #product" or "Huddle with Priya Nair" for the user's call. */
export function useHuddleTitle(): string {
  const label = useChannelLabel(useHuddleStore(({ channelId }) => channelId));
  return label ? `Huddle ${label.startsWith('#') ? 'in' : 'with'} ${label}` : 'Huddle';
}
