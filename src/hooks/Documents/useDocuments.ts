import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  countDocuments,
  type DocumentResponse,
  type EventType,
  getDocument,
  listDocuments,
  requestDocumentSignature,
  shareDocument,
  trashDocument,
  updateDocument,
} from '../../api/generated';
import { updateDocumentBody } from '../../api/generated/requestSchemas';
import { getDefaultDeadline } from '../../utils/deadlines';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import type { PromptSubmission } from '../Common/usePromptForm';
import { useCurrentUser, useWorkspace, useWorkspaceToday } from '../Common/useSession';

const changes: EventType[] = ['document.changed'];

export function useDocuments(folderId: string | undefined): PagedQuery<DocumentResponse> {
  return usePagedQuery({
    queryKey: ['documents', { folderId }],
    fetchPage: (cursor, options) => listDocuments({ folderId, cursor }, options),
    meta: { refreshOn: changes },
  });
}

export function useDocumentSearch(query: string): PagedQuery<DocumentResponse> {
  return usePagedQuery({
    queryKey: ['documentSearch', query],
    fetchPage: (cursor, options) => listDocuments({ query, cursor }, options),
    enabled: query !== '',
    meta: { refreshOn: changes, isPersisted: false },
    keepsPreviousData: true,
  });
}

export function useDocumentCount(): number | undefined {
  return useQuery({
    queryKey: ['documentCount'],
    queryFn: ({ signal }) => countDocuments({ signal }),
    meta: { refreshOn: changes },
  }).data?.fileCount;
}

export function useDocument(documentId: string): UseQueryResult<DocumentResponse> {
  // Not limited to its own events, since a change to a folder above it affects it too.
  return useQuery({
    queryKey: ['document', documentId],
    queryFn: ({ signal }) => getDocument(documentId, { signal }),
    meta: { refreshOn: changes },
  });
}

/** Whether the user may rename, move, delete or restore a file or folder. */
export function useCanChangeEntry({ createdBy }: { createdBy: string }): boolean {
  const { isAdmin } = useWorkspace();
  return useCurrentUser().id === createdBy || isAdmin;
}

export function getDocumentRenameSubmission(documentId: string): PromptSubmission {
  return {
    schema: updateDocumentBody.shape.name.unwrap(),
    mutationFn: (name) => updateDocument(documentId, { name }),
    changes,
  };
}

export function useMoveDocument(documentId: string): ApiMutation<string | null, DocumentResponse> {
  return useApiMutation({
    mutationFn: (folderId: string | null) => updateDocument(documentId, { folderId }),
    changes,
    successMessage: 'File moved',
  });
}

export function useTrashDocument(documentId: string, onTrashed?: () => void): ApiMutation {
  return useApiMutation({
    mutationFn: () => trashDocument(documentId),
    changes,
    successMessage: 'Moved to trash',
    onSuccess: onTrashed,
  });
}

export function useShareDocumentToChannel(documentId: string): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: (channelId: string) =>
      shareDocument(documentId, { channelId, clientId: randomUUID() }),
    successMessage: 'File shared',
  });
}

export function useRequestSignature(documentId: string): ApiMutation<void, DocumentResponse> {
  const validUntil = getDefaultDeadline(useWorkspaceToday());
  return useApiMutation({
    mutationFn: () => requestDocumentSignature(documentId, { validUntil }),
    changes,
  });
}
