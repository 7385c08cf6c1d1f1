import { create } from 'zustand';

import { hasErrorCode } from '../api/errors';
import { CancelledError } from '../utils/errors';

interface ReauthenticationState {
  /** Present while the user is being asked to sign in again. */
  settlePrompt: ((isConfirmed: boolean) => void) | null;
}

export const useReauthenticationStore = create<ReauthenticationState>(() => ({
  settlePrompt: null,
}));

/** Sends a request, and sends it again after a new sign-in if the server asks for one. */
export async function sendWithFreshSignIn<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'reauthentication_required')) {
      throw error;
    }
  }
  const isConfirmed = await new Promise<boolean>((settlePrompt) =>
    useReauthenticationStore.setState({ settlePrompt }),
  );
  useReauthenticationStore.setState({ settlePrompt: null });
  if (!isConfirmed) {
    throw new CancelledError();
  }
  return sendRequest();
}
