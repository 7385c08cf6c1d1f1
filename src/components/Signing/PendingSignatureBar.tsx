import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import ActionBar from '../Common/ActionBar';
import Button from '../Common/Button';

interface PendingSignatureBarProps {
  signingRequestId: string;
  onShareLink: () => void;
}

export default function PendingSignatureBar({
  signingRequestId,
  onShareLink,
}: PendingSignatureBarProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionBar>
      <Button
        label="Sign in person"
        variant="secondary"
        onPress={() => navigation.navigate('Signature', { signingRequestId })}
      />
      <Button label="Send link" onPress={onShareLink} />
    </ActionBar>
  );
}
