import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import ParticipantTile from './ParticipantTile';
import { spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { MediaParticipant } from '../../services/huddles/mediaTransport';
import { useHuddleStore } from '../../stores/huddleStore';

// The window height that a row of tiles needs for full-size avatars, header and controls included.
const MIN_HEIGHT_PER_ROW = 300;

export default function ParticipantGrid(): ReactNode {
  const user = useCurrentUser();
  const { height } = useWindowDimensions();
  const { status, isMuted, cameraFacing, media } = useHuddleStore();
  const ownParticipant: MediaParticipant = {
    id: user.id,
    userId: user.id,
    displayName: user.displayName,
    status: status === 'joined' ? 'connected' : 'connecting',
    isMuted,
    isCameraOn: cameraFacing !== null,
    isSpeaking: media.isSpeaking,
    videoStream: media.cameraStream,
  };
  const participants = [...media.otherParticipants, ownParticipant];
  const columnCount = participants.length > 2 ? 2 : 1;
  const rows = Array.from({ length: Math.ceil(participants.length / columnCount) }, (_, rowIndex) =>
    participants.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  const isCompact = height / rows.length < MIN_HEIGHT_PER_ROW;
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isCompact && styles.compactRow]}>
          {row.map((participant) => (
            <ParticipantTile
              key={participant.id}
              participant={participant}
              label={participant === ownParticipant ? 'You' : participant.displayName}
              isCompact={isCompact}
              isMirrored={participant === ownParticipant && cameraFacing === 'user'}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', gap: spacing.sm, minHeight: 156 },
  compactRow: { minHeight: 108 },
});
