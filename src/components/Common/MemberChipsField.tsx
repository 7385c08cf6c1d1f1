import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import Field, { type FieldProps } from './Field';
import Icon from './Icon';
import MemberAvatar from './MemberAvatar';
import { createMemberOption } from './MemberPickerSheet';
import OptionList, { MIN_SEARCHABLE_OPTION_COUNT } from './OptionList';
import ToggleRow from './ToggleRow';
import type { MemberResponse } from '../../api/generated';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useActiveMembers, useGetMemberName } from '../../hooks/Common/useMembers';
import { toggleItem } from '../../utils/lists';
import { getFirstName } from '../../utils/text';

interface MemberChipsFieldProps extends FieldProps {
  userIds: string[];
  onChange: (userIds: string[]) => void;
  isEligible?: (member: MemberResponse) => boolean;
}

export default function MemberChipsField({
  userIds,
  onChange,
  isEligible = () => true,
  ...fieldProps
}: MemberChipsFieldProps): ReactNode {
  const sheet = useDisclosure();
  const getMemberName = useGetMemberName();
  const options = (useActiveMembers().data ?? []).filter(isEligible).map(createMemberOption);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return (
    <Field {...fieldProps}>
      <View style={styles.chips}>
        {userIds.map((userId) => (
          <Pressable
            key={userId}
            role="button"
            aria-label={`Remove ${getMemberName(userId)}`}
            hitSlop={spacing.xs}
            onPress={() => onChange(toggleItem(userIds, userId))}
            style={({ pressed }) => [styles.chip, pressed && layout.pressed]}
          >
            <MemberAvatar userId={userId} size={24} />
            <AppText variant="label" weight="medium" numberOfLines={1} style={layout.shrink}>
              {getFirstName(getMemberName(userId))}
            </AppText>
            <Icon name="close" size={16} />
          </Pressable>
        ))}
        <Pressable
          role="button"
          aria-label={`Add ${fieldProps.label.toLowerCase()}`}
          hitSlop={spacing.xs}
          onPress={sheet.open}
          style={({ pressed }) => [layout.center, styles.addButton, pressed && layout.pressed]}
        >
          <Icon name="plus" size={20} color="accentText" />
        </Pressable>
      </View>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        isTall={isSearchable}
      >
        <OptionList
          options={options}
          isSearchable={isSearchable}
          renderOption={({ value, label, leading }) => (
            <ToggleRow
              control="checkbox"
              title={label}
              leading={leading}
              isChecked={userIds.includes(value)}
              onChange={() => onChange(toggleItem(userIds, value))}
            />
          )}
        />
        <Button label="Done" onPress={sheet.close} style={styles.doneButton} />
      </BottomSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
  addButton: {
    width: 36,
    height: 36,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartMuted,
    borderRadius: radius.full,
  },
  doneButton: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
