import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createModule,
  deleteModule,
  listModules,
  type ModuleResponse,
  renameModule,
} from '../../api/generated';
import { createModuleBody } from '../../api/generated/requestSchemas';
import { fetchAllPages } from '../../api/pagination';
import type { BoardRoutes } from '../../types/routes/board';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';

export function useModules(projectId: string): UseQueryResult<ModuleResponse[]> {
  return useQuery({
    queryKey: ['modules', projectId],
    queryFn: ({ signal }) => fetchAllPages((params) => listModules(projectId, params, { signal })),
    meta: { refreshOn: ['module.changed'], recordId: projectId },
  });
}

export function useModuleForm({
  projectId,
  module,
}: BoardRoutes['ModuleForm']): SchemaForm<typeof createModuleBody> {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: createModuleBody,
    defaultValues: { name: module?.name ?? '' },
    mutationFn: (values) =>
      module ? renameModule(module.id, values) : createModule(projectId, values),
    changes: ['module.changed'],
    onSaved: () => navigation.goBack(),
  });
}

export function useDeleteModule(): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: deleteModule,
    changes: ['module.changed'],
    successMessage: 'Module deleted',
  });
}
