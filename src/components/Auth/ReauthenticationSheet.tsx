import { type ReactNode, useEffect } from 'react';

import ReauthenticationForm from './ReauthenticationForm';
import { useReauthenticationStore } from '../../stores/reauthenticationStore';
import BottomSheet from '../Common/BottomSheet';

export default function ReauthenticationSheet(): ReactNode {
  const settlePrompt = useReauthenticationStore((state) => state.settlePrompt);
  // The waiting request must not be sent for another workspace or user.
  useEffect(() => () => useReauthenticationStore.getState().settlePrompt?.(false), []);
  return (
    <BottomSheet
      isOpen={settlePrompt !== null}
      title="Confirm it’s you"
      onClose={() => settlePrompt?.(false)}
    >
      <ReauthenticationForm onSuccess={() => settlePrompt?.(true)} />
    </BottomSheet>
  );
}
