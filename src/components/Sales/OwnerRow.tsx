import type { ReactNode } from 'react';

import OwnerPickerSheet from './OwnerPickerSheet';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useMember } from '../../hooks/Common/useMembers';
import { useHasPermission } from '../../hooks/Common/useSession';
import MemberAvatar from '../Common/MemberAvatar';
import PropertyRow from '../Common/PropertyRow';

interface OwnerRowProps {
  ownerId: string;
  onChange: (ownerId: string) => void;
}

export default function OwnerRow({ ownerId, onChange }: OwnerRowProps): ReactNode {
  const canWrite = useHasPermission('write_sales');
  const owner = useMember(ownerId);
  const sheet = useDisclosure();
  return (
    <>
      <PropertyRow
        label="Owner"
        value={owner?.displayName ?? ''}
        leading={<MemberAvatar userId={ownerId} size={24} />}
        onPress={canWrite ? sheet.open : undefined}
      />
      <OwnerPickerSheet sheet={sheet} ownerId={ownerId} onChange={onChange} />
    </>
  );
}
