import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useId, useState } from 'react';

import {
  commitImport,
  getImport,
  type ImportResponse,
  type ImportSettings,
  updateImport,
} from '../../api/generated';
import { uploadLocalFile } from '../../api/transfers';
import type { ImportRoutes } from '../../types/routes/imports';
import { UserFacingError } from '../../utils/errors';
import { useApiMutation } from '../Common/useApiMutation';
import { useServices } from '../Common/useServices';
import { useShowError } from '../Common/useShowError';

export interface ImportFlow {
  /** Undefined until a file is uploaded. */
  job: ImportResponse | undefined;
  upload: { fileName: string; sentFraction: number; cancel: () => void } | null;
  uploadError: Error | null;
  isSaving: boolean;
  chooseFile: () => void;
  discardFile: () => void;
  changeSettings: (settings: ImportSettings) => void;
  commitJob: () => void;
}

export function useImport({ recordType, projectId }: ImportRoutes['Import']): ImportFlow {
  const queryClient = useQueryClient();
  const { filePicker, fileSystem } = useServices();
  const showError = useShowError();
  const [importId, setImportId] = useState('');
  const [upload, setUpload] = useState<ImportFlow['upload']>(null);
  const [uploadError, setUploadError] = useState<Error | null>(null);
  // Not keyed by `importId`, so that the query has its `meta` before it gets the upload's result.
  const queryKey = ['import', useId()];
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => getImport(importId, { signal }),
    enabled: importId !== '',
    meta: { refreshOn: ['import.changed'], isPersisted: false },
  });

  function showJob(response: ImportResponse): void {
    queryClient.setQueryData(queryKey, response);
    setImportId(response.id);
  }

  const update = useApiMutation({
    mutationFn: (settings: ImportSettings) => updateImport(importId, settings),
    onSuccess: showJob,
  });
  // `changes` covers a worker that finishes before the commit's response arrives.
  const commit = useApiMutation({
    mutationFn: () => commitImport(importId, {}),
    changes: ['import.changed'],
    onSuccess: showJob,
  });

  async function chooseFile(): Promise<void> {
    const controller = new AbortController();
    try {
      const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
      if (file) {
        setUploadError(null);
        setUpload({ fileName: file.name, sentFraction: 0, cancel: () => controller.abort() });
        showJob(
          await uploadLocalFile<ImportResponse>(fileSystem, file, {
            path: '/api/imports',
            fields: { recordType, ...(projectId && { projectId }) },
            signal: controller.signal,
            onProgress: (sentFraction) =>
              setUpload((current) => current && { ...current, sentFraction }),
          }),
        );
      }
    } catch (error) {
      if (error instanceof UserFacingError) {
        setUploadError(error);
      } else if (!controller.signal.aborted) {
        showError(error);
      }
    } finally {
      setUpload(null);
    }
  }

  return {
    job: importId ? data : undefined,
    upload,
    uploadError,
    isSaving: update.isPending || commit.isPending,
    chooseFile,
    discardFile: () => setImportId(''),
    changeSettings: update.mutate,
    commitJob: commit.mutate,
  };
}
