import type { ReactNode } from 'react';

import type { Disclosure } from '../../hooks/Common/useDisclosure';
import MemberPickerSheet from '../Common/MemberPickerSheet';

interface OwnerPickerSheetProps {
  sheet: Disclosure;
  ownerId: string;
  onChange: (ownerId: string) => void;
}

export default function OwnerPickerSheet({
  sheet,
  ownerId,
  onChange,
}: OwnerPickerSheetProps): ReactNode {
  return (
    <MemberPickerSheet
      title="Owner"
      isOpen={sheet.isOpen}
      userId={ownerId}
      isEligible={({ isAdmin, dashboardRoles }) => isAdmin || dashboardRoles.includes('sales')}
      onChange={(userId) => userId && onChange(userId)}
      onClose={sheet.close}
    />
  );
}
