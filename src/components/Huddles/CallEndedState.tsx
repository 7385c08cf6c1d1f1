import type { ReactNode } from 'react';

import { useHuddleController } from '../../hooks/Huddles/useHuddleController';
import { useHuddleStore } from '../../stores/huddleStore';
import EmptyState from '../Common/EmptyState';
import ListIllustration from '../Common/ListIllustration';

const OUTCOMES = {
  full: { icon: 'account-group-outline', title: 'No room right now', actionLabel: 'Try again' },
  failed: { icon: 'headphones-off', title: 'Couldn’t join the huddle', actionLabel: 'Try again' },
  disconnected: {
    icon: 'headphones-off',
    title: 'You’re no longer in the huddle',
    actionLabel: 'Rejoin',
  },
} as const;

interface CallEndedStateProps {
  outcome: keyof typeof OUTCOMES;
  onClose: () => void;
}

export default function CallEndedState({ outcome, onClose }: CallEndedStateProps): ReactNode {
  const controller = useHuddleController();
  const { errorMessage } = useHuddleStore();
  const { icon, title, actionLabel } = OUTCOMES[outcome];
  return (
    <EmptyState
      illustration={<ListIllustration icon={icon} tone="warning" />}
      title={title}
      message={
        errorMessage ||
        'The connection dropped, you joined on another device, or the conversation was closed to you.'
      }
      action={{ label: actionLabel, onPress: () => controller.rejoin() }}
      secondaryAction={{ label: 'Go back', onPress: onClose }}
    />
  );
}
