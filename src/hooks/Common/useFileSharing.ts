import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useServices } from './useServices';
import { getFile } from '../../api/generated';
import { type DownloadRequest, downloadToLocalFile } from '../../api/transfers';
import type { Services } from '../../services/services';

/** Saves the response of an API route on the phone, and opens the share sheet. */
export function useShareDownload(): ApiMutation<DownloadRequest, void> {
  const services = useServices();
  return useApiMutation({ mutationFn: (request) => shareDownload(services, request) });
}

/** Opens a stored file, by id, in the share sheet. */
export function useShareStoredFile(): ApiMutation<string, void> {
  const services = useServices();
  return useApiMutation({
    async mutationFn(fileId) {
      // A cached link may have expired.
      const { storageUrl, name, mime } = await getFile(fileId);
      const path = storageUrl.slice(storageUrl.lastIndexOf('/api/'));
      await shareDownload(services, { path, name, mime });
    },
  });
}

async function shareDownload(services: Services, request: DownloadRequest): Promise<void> {
  await services.shareSheet.shareFile(await downloadToLocalFile(services.fileSystem, request));
}
