import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';

import {
  acceptInvite,
  createWorkspace,
  getRegionOptions,
  type RegionOptions,
} from '../../api/generated';
import { acceptInviteBody, createWorkspaceBody } from '../../api/generated/requestSchemas';
import { openWorkspace } from '../../stores/sessionStore';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';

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
