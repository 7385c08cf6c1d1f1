import { useEffect, useRef, useState } from 'react';

import type { ConversationKey } from '../../types/chat';
import { useEventStream } from '../Common/useEventStream';
import { useCurrentUser } from '../Common/useSession';

const SEND_INTERVAL_MS = 3000;
const DISPLAY_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. */
export function useSendTyping({ channelId, threadId }: ConversationKey): () => void {
  const eventStream = useEventStream();
  const lastSentAt = useRef(0);
  return () => {
    if (Date.now() - lastSentAt.current >= SEND_INTERVAL_MS) {
      lastSentAt.current = Date.now();
      eventStream.sendFrame({ type: 'typing', channelId, threadId });
    }
  };
}

/** Returns the other members who are typing, until their message arrives or they pause. */
export function useTypingUserIds({ channelId, threadId }: ConversationKey): string[] {
  const eventStream = useEventStream();
  const ownUserId = useCurrentUser().id;
  const [userIds, setUserIds] = useState<string[]>([]);

  useEffect(() => {
    const timersByUserId = new Map<string, ReturnType<typeof setTimeout>>();

    function removeUser(userId: string): void {
      clearTimeout(timersByUserId.get(userId));
      if (timersByUserId.delete(userId)) {
        setUserIds([...timersByUserId.keys()]);
      }
    }

    function addUser(userId: string): void {
      clearTimeout(timersByUserId.get(userId));
      timersByUserId.set(
        userId,
        setTimeout(() => removeUser(userId), DISPLAY_TIMEOUT_MS),
      );
      setUserIds([...timersByUserId.keys()]);
    }

    const removeListener = eventStream.addFrameListener((frame) => {
      if (
        frame.type === 'typing' &&
        frame.channelId === channelId &&
        frame.threadId === threadId &&
        frame.userId !== ownUserId
      ) {
        addUser(frame.userId);
      } else if (frame.type === 'events') {
        frame.items.forEach(
          ({ type, message }) =>
            type === 'message.created' && message?.authorId && removeUser(message.authorId),
        );
      }
    });
    return () => {
      removeListener();
      timersByUserId.forEach((timer) => clearTimeout(timer));
    };
  }, [eventStream, channelId, threadId, ownUserId]);

  return userIds;
}
