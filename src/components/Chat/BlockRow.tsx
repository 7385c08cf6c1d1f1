import type { ReactNode } from 'react';

import { useIsBlocked, useSetBlocked } from '../../hooks/Chat/useBlocks';
import ToggleRow from '../Common/ToggleRow';

interface BlockRowProps {
  userId: string;
}

export default function BlockRow({ userId }: BlockRowProps): ReactNode {
  const isBlocked = useIsBlocked(userId);
  const setBlocked = useSetBlocked(userId);
  return (
    <ToggleRow
      control="switch"
      icon="cancel"
      title="Block direct messages"
      subtitle="Neither of you can write or call here. Channels aren’t affected."
      isChecked={isBlocked}
      onChange={setBlocked.mutate}
    />
  );
}
