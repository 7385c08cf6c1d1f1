import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import TicketChips from './TicketChips';
import { createProjectOption } from './ticketOptions';
import TicketPropertyRows from './TicketPropertyRows';
import type { ProjectResponse } from '../../api/generated';
import { getNextFieldProps } from '../../config/inputs';
import { useNewTicketForm } from '../../hooks/Board/useTicketForms';
import type { TicketProperties } from '../../types/board';
import type { BoardRoutes } from '../../types/routes/board';
import FormScreen from '../Common/FormScreen';
import FormTextField from '../Common/FormTextField';
import SelectField from '../Common/SelectField';

interface NewTicketFormProps {
  params: BoardRoutes['TicketForm'];
  projects: readonly ProjectResponse[];
  initialProject: ProjectResponse;
}

export default function NewTicketForm({
  params,
  projects,
  initialProject,
}: NewTicketFormProps): ReactNode {
  const form = useNewTicketForm(initialProject.id, params);
  const [projectId, properties] = useWatch({
    control: form.control,
    name: ['projectId', 'properties'],
  });

  function handleChange(changes: Partial<TicketProperties>): void {
    form.setValue('properties', { ...properties, ...changes }, { shouldDirty: true });
  }

  function handleProjectChange(selectedId: string): void {
    form.setValue('projectId', selectedId);
    handleChange({ cycleId: null, moduleId: null });
  }

  return (
    <FormScreen
      title="New ticket"
      subtitle={params.projectId && initialProject.name}
      form={form}
      submitLabel="Create ticket"
      discardTitle="Discard this ticket?"
      offlineMessage="The ticket will sync when you reconnect."
    >
      {!params.projectId && (
        <SelectField
          label="Project"
          options={projects.map(createProjectOption)}
          value={projectId}
          onChange={handleProjectChange}
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!params.sourceMessage}
        {...getNextFieldProps(() => form.setFocus('description'))}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        detail="Optional"
        multiline
      />
      <TicketChips properties={properties} onChange={handleChange} />
      <TicketPropertyRows
        projectId={projectId}
        properties={properties}
        fill="background"
        onChange={handleChange}
      />
    </FormScreen>
  );
}
