import { deleteAvatar, updateProfile, type UserResponse } from '../../api/generated';
import { updateProfileBody } from '../../api/generated/requestSchemas';
import { uploadLocalFile } from '../../api/transfers';
import { updateUser } from '../../stores/sessionStore';
import type { LocalFile } from '../../types/files';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useServices } from '../Common/useServices';
import { useCurrentUser } from '../Common/useSession';

export function useProfileForm(onSaved: () => void): SchemaForm<typeof updateProfileBody> {
  return useApiForm({
    schema: updateProfileBody,
    defaultValues: { displayName: useCurrentUser().displayName },
    mutationFn: updateProfile,
    changes: ['member.changed'],
    successMessage: 'Profile saved',
    onSuccess: updateUser,
    onSaved,
  });
}

/** Null removes the photo. */
export function useSavePhoto(): ApiMutation<LocalFile | null> {
  const { fileSystem } = useServices();
  return useApiMutation({
    mutationFn: (file: LocalFile | null) =>
      file
        ? uploadLocalFile<UserResponse>(fileSystem, file, { path: '/api/account/avatar' })
        : deleteAvatar(),
    changes: ['member.changed'],
    onSuccess: updateUser,
  });
}
