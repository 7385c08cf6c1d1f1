import type { ReactNode } from 'react';
import { View } from 'react-native';

import Avatar from '../../components/Common/Avatar';
import Button from '../../components/Common/Button';
import FileSourceSheet from '../../components/Common/FileSourceSheet';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { inputPresets } from '../../config/inputs';
import { layout } from '../../config/theme';
import { useProfileForm, useSavePhoto } from '../../hooks/Account/useProfile';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';

export default function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const user = useCurrentUser();
  const form = useProfileForm(navigation.goBack);
  const savePhoto = useSavePhoto();
  const photoSheet = useDisclosure();
  return (
    <FormScreen title="Profile" form={form} submitLabel="Save profile">
      <View style={layout.center}>
        <Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} size={96} />
        <Button
          label={user.avatarUrl ? 'Change photo' : 'Add photo'}
          variant="text"
          isLoading={savePhoto.isPending}
          onPress={photoSheet.open}
        />
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Full name"
        hint="Teammates see your name and photo in all your workspaces."
        {...inputPresets.name}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <FileSourceSheet
        isOpen={photoSheet.isOpen}
        onClose={photoSheet.close}
        title="Profile photo"
        isSinglePhoto
        onPick={([file]) => file && savePhoto.mutate(file)}
        extraActions={[
          user.avatarUrl !== null && {
            label: 'Remove photo',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => savePhoto.mutate(null),
          },
        ]}
      />
    </FormScreen>
  );
}
