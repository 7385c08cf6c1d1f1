import {
  type EventType,
  listTrash,
  purgeTrashEntry,
  restoreTrashEntry,
  type TrashEntry,
} from '../../api/generated';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

const changes: EventType[] = ['document.changed'];

export function useTrash(): PagedQuery<TrashEntry> {
  return usePagedQuery({
    queryKey: ['trash'],
    fetchPage: (cursor, options) => listTrash({ cursor }, options),
    meta: { refreshOn: changes },
  });
}

export function useRestoreTrashEntry(): ApiMutation<string, void> {
  return useApiMutation({ mutationFn: restoreTrashEntry, changes, successMessage: 'Restored' });
}

export function usePurgeTrashEntry(): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: purgeTrashEntry,
    changes,
    successMessage: 'Deleted for good',
  });
}
