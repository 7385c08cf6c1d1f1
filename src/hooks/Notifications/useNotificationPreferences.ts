import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  getNotificationPreferences,
  type NotificationPreferencesBody,
  saveNotificationPreferences,
} from '../../api/generated';
import { useShowError } from '../Common/useShowError';

const queryKey = ['notificationPreferences'];

interface NotificationPreferences {
  query: UseQueryResult<NotificationPreferencesBody>;
  /** What is being saved, which shows at once and goes back if saving fails. */
  pendingPreferences: NotificationPreferencesBody | undefined;
  savePreferences: (preferences: NotificationPreferencesBody) => void;
}

export function useNotificationPreferences(): NotificationPreferences {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => getNotificationPreferences({ signal }),
    staleTime: 0,
  });
  const mutation = useMutation({
    mutationFn: (preferences: NotificationPreferencesBody) =>
      saveNotificationPreferences(preferences),
    // Quick toggles are sent one after another.
    scope: { id: 'notificationPreferences' },
    onSuccess: (preferences) => queryClient.setQueryData(queryKey, preferences),
    onError: useShowError(),
  });
  return {
    query,
    pendingPreferences: mutation.isPending ? mutation.variables : undefined,
    savePreferences: mutation.mutate,
  };
}
