import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';

import {
  acceptInvite,
  createWorkspace,
  getRegionOptions,
  type InviteAcceptance,
  type RegionOptions,
  updateWorkspace,
} from '../../api/generated';
import { acceptInviteBody, createWorkspaceBody } from '../../api/generated/requestSchemas';
import { openWorkspace } from '../../stores/sessionStore';
import { pickChangedFields } from '../../utils/changedFields';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useWorkspace } from '../Common/useSession';

export type WorkspaceForm = SchemaForm<typeof createWorkspaceBody>;

export function useCreateWorkspaceForm(): WorkspaceForm {
  return useApiForm({
    schema: createWorkspaceBody,
    defaultValues: {
      name: '',
      currency: getLocales()[0].currencyCode ?? 'USD',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    },
    mutationFn: createWorkspace,
    onSuccess: openWorkspace,
  });
}

export function useEditWorkspaceForm(onSaved: () => void): WorkspaceForm {
  const { name, currency, timeZone } = useWorkspace();
  const [initialValues] = useState({ name, currency, timeZone });
  return useApiForm({
    schema: createWorkspaceBody,
    defaultValues: initialValues,
    mutationFn: (values) => updateWorkspace(pickChangedFields(values, initialValues)),
    changes: ['workspace.changed'],
    successMessage: 'Workspace saved',
    onSaved,
  });
}

export function useAcceptInviteLink(): ApiMutation<InviteAcceptance> {
  return useApiMutation({ mutationFn: acceptInvite, onSuccess: openWorkspace });
}

export function useAcceptInviteForm(): SchemaForm<typeof acceptInviteBody> {
  return useApiForm({
    schema: acceptInviteBody,
    defaultValues: { code: '' },
    mutationFn: acceptInvite,
    onSuccess: openWorkspace,
  });
}

export function useRegionOptions(): UseQueryResult<RegionOptions> {
  return useQuery({
    queryKey: ['regionOptions'],
    queryFn: ({ signal }) => getRegionOptions({ signal }),
    meta: { isPersisted: false },
  });
}
