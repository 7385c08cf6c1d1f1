import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import ActionItemRow from './ActionItemRow';
import type { MeetingResponse } from '../../api/generated';
import { useProjects, useSelectedProject } from '../../hooks/Board/useProjects';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import PressableRow from '../Common/PressableRow';
import SectionHeader from '../Common/SectionHeader';
import SelectChip from '../Common/SelectChip';

interface ActionItemListProps {
  meeting: MeetingResponse;
  canEdit: boolean;
}

export default function ActionItemList({
  meeting: { id: meetingId, actionItems },
  canEdit,
}: ActionItemListProps): ReactNode {
  const navigation = useAppNavigation();
  const [chosenProjectId, setChosenProjectId] = useState<string>();
  const boardProjectId = useSelectedProject().project?.id;
  const projects = (useProjects().data ?? []).filter(({ isArchived }) => !isArchived);
  const project =
    projects.find(({ id }) => id === (chosenProjectId ?? boardProjectId)) ?? projects[0];
  const canChooseProject =
    canEdit && projects.length > 1 && actionItems.some(({ ticket, isDone }) => !ticket && !isDone);
  if (!canEdit && actionItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Action items" detail={actionItems.length || undefined} />
      {actionItems.map((item) => (
        <ActionItemRow
          key={item.id}
          meetingId={meetingId}
          item={item}
          canEdit={canEdit}
          projectId={project?.id}
        />
      ))}
      {canChooseProject && project && (
        <PressableRow style={styles.projectRow}>
          <AppText variant="label" color="textMuted">
            Tickets go to
          </AppText>
          <SelectChip
            title="Project"
            options={projects.map(({ id, name }) => ({ value: id, label: name }))}
            value={project.id}
            onChange={setChosenProjectId}
          />
        </PressableRow>
      )}
      {canEdit && (
        <ListRow
          title="Add action item"
          icon="plus"
          color="accentText"
          onPress={() => navigation.navigate('ActionItemForm', { meetingId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  projectRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
