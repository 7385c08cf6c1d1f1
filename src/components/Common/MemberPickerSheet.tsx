import type { ReactNode } from 'react';

import type { BottomSheetProps } from './BottomSheet';
import Icon from './Icon';
import MemberAvatar from './MemberAvatar';
import type { Option } from './OptionList';
import OptionSheet from './OptionSheet';
import type { MemberResponse } from '../../api/generated';
import { useActiveMembers } from '../../hooks/Common/useMembers';

interface MemberPickerSheetProps extends BottomSheetProps {
  userId: string | null;
  onChange: (userId: string | null) => void;
  /** Adds a first option for nobody, such as "Unassigned". */
  emptyLabel?: string;
  isEligible?: (member: MemberResponse) => boolean;
}

export function createMemberOption({ userId, displayName }: MemberResponse): Option<string> {
  return { value: userId, label: displayName, leading: <MemberAvatar userId={userId} size={32} /> };
}

export default function MemberPickerSheet({
  userId,
  emptyLabel,
  isEligible = () => true,
  ...sheetProps
}: MemberPickerSheetProps): ReactNode {
  const members = useActiveMembers().data ?? [];
  const options: Option<string | null>[] = members.filter(isEligible).map(createMemberOption);
  if (emptyLabel) {
    options.unshift({
      value: null,
      label: emptyLabel,
      leading: <Icon name="account-circle-outline" size={32} color="textMuted" />,
    });
  }
  return <OptionSheet {...sheetProps} options={options} value={userId} />;
}
