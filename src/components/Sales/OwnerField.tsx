import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import OwnerPickerSheet from './OwnerPickerSheet';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useMember } from '../../hooks/Common/useMembers';
import MemberAvatar from '../Common/MemberAvatar';
import PickerField from '../Common/PickerField';

/** The `ownerId` field of the surrounding `FormProvider`. */
export default function OwnerField(): ReactNode {
  const {
    field: { value: ownerId, onChange },
    fieldState,
  } = useController<{ ownerId: string }>({ name: 'ownerId' });
  const owner = useMember(ownerId);
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label="Owner"
        valueLabel={owner?.displayName}
        leading={<MemberAvatar userId={ownerId} size={24} />}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OwnerPickerSheet sheet={sheet} ownerId={ownerId} onChange={onChange} />
    </>
  );
}
