import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import {
  createProject,
  listProjects,
  type ProjectResponse,
  updateProject,
} from '../../api/generated';
import { createProjectBody, createProjectBodyKeyRegExp } from '../../api/generated/requestSchemas';
import { fetchAllPages } from '../../api/pagination';
import { saveProjectId, useBoardStore } from '../../stores/boardStore';
import { pickChangedFields } from '../../utils/changedFields';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useCurrentUser, useHasPermission, useWorkspace } from '../Common/useSession';

const projectSchema = createProjectBody.extend({
  key: z
    .string()
    .trim()
    .min(1)
    .regex(createProjectBodyKeyRegExp, 'Use letters and digits, starting with a letter.')
    .pipe(createProjectBody.shape.key),
});

export function useProjects(): UseQueryResult<ProjectResponse[]> {
  return useQuery({
    queryKey: ['projects'],
    queryFn: ({ signal }) => fetchAllPages((params) => listProjects(params, { signal })),
    meta: { refreshOn: ['project.changed'] },
  });
}

export function useProject(projectId: string | undefined): ProjectResponse | undefined {
  return useProjects().data?.find(({ id }) => id === projectId);
}

/** The project that the board shows, which is remembered on the phone. */
export function useSelectedProject(): {
  project: ProjectResponse | undefined;
  selectProject: (projectId: string) => void;
} {
  const key = `${useCurrentUser().id}:${useWorkspace().id}`;
  const projectId = useBoardStore(({ projectIds }) => projectIds[key]);
  const projects = useProjects().data ?? [];
  return {
    project:
      projects.find(({ id }) => id === projectId) ??
      projects.find(({ isArchived }) => !isArchived) ??
      projects[0],
    selectProject: (selectedId) => saveProjectId(key, selectedId),
  };
}

export function useProjectForm(
  project: ProjectResponse | undefined,
): SchemaForm<typeof projectSchema> {
  const navigation = useAppNavigation();
  const { selectProject } = useSelectedProject();
  return useApiForm({
    schema: projectSchema,
    defaultValues: { name: project?.name ?? '', key: project?.key ?? '' },
    mutationFn: (values) =>
      project
        ? updateProject(project.id, pickChangedFields(values, project))
        : createProject(values),
    changes: ['project.changed'],
    onSuccess: ({ id }) => selectProject(id),
    onSaved: () => navigation.goBack(),
  });
}

/** Whether the user may change `project`, its cycles and its modules. */
export function useCanPlan(project: ProjectResponse | undefined): boolean {
  return useHasPermission('write_projects') && project?.isArchived === false;
}

export function useSetProjectArchived(): ApiMutation<
  Pick<ProjectResponse, 'id' | 'isArchived'>,
  ProjectResponse
> {
  return useApiMutation({
    mutationFn: ({ id, isArchived }) => updateProject(id, { isArchived }),
    changes: ['project.changed'],
  });
}
