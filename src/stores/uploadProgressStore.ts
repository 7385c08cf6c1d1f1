import { create } from 'zustand';

/** The sent fraction of each file that is being uploaded, by its `uri`. */
export const useUploadProgressStore = create<Record<string, number>>(() => ({}));

export function setUploadProgress(uri: string, sentFraction: number): void {
  useUploadProgressStore.setState({ [uri]: sentFraction });
}

export function clearUploadProgress(uri: string): void {
  useUploadProgressStore.setState(({ [uri]: _, ...otherUploads }) => otherUploads, true);
}
