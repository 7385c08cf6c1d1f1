import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createFolder,
  type EventType,
  type FolderResponse,
  getFolder,
  listFolders,
  trashFolder,
  updateFolder,
} from '../../api/generated';
import { createFolderBody } from '../../api/generated/requestSchemas';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import type { PromptSubmission } from '../Common/usePromptForm';

const changes: EventType[] = ['document.changed'];

/** Without `parentId`, lists the top level. */
export function useFolders(parentId: string | undefined): PagedQuery<FolderResponse> {
  return usePagedQuery({
    queryKey: ['folders', { parentId }],
    fetchPage: (cursor, options) => listFolders({ parentId, cursor }, options),
    meta: { refreshOn: changes },
  });
}

export function useFolder(folderId: string | undefined): UseQueryResult<FolderResponse> {
  return useQuery({
    queryKey: ['folder', { folderId }],
    queryFn: folderId ? ({ signal }) => getFolder(folderId, { signal }) : skipToken,
    meta: { refreshOn: changes },
  });
}

export function getFolderCreationSubmission(parentId: string | undefined): PromptSubmission {
  return {
    schema: createFolderBody.shape.name,
    mutationFn: (name) => createFolder({ name, parentId }),
    changes,
  };
}

export function getFolderRenameSubmission(folderId: string): PromptSubmission {
  return {
    schema: createFolderBody.shape.name,
    mutationFn: (name) => updateFolder(folderId, { name }),
    changes,
  };
}

export function useMoveFolder(folderId: string): ApiMutation<string | null, FolderResponse> {
  return useApiMutation({
    mutationFn: (parentId: string | null) => updateFolder(folderId, { parentId }),
    changes,
    successMessage: 'Folder moved',
  });
}

export function useTrashFolder(folderId: string): ApiMutation {
  const navigation = useAppNavigation();
  return useApiMutation({
    mutationFn: () => trashFolder(folderId),
    changes,
    successMessage: 'Moved to trash',
    onSuccess: navigation.goBack,
  });
}
