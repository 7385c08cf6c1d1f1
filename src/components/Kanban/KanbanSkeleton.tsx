import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { kanbanStyles } from './styles/kanbanStyles';
import { spacing } from '../../config/theme';
import { CARD_GAP, COLUMN_PADDING, ESTIMATED_CARD_HEIGHT } from '../../utils/kanbanGeometry';
import Skeleton from '../Common/Skeleton';
import SkeletonBlock from '../Common/SkeletonBlock';

const CARD_COUNTS = [4, 2];

export default function KanbanSkeleton(): ReactNode {
  return (
    <Skeleton style={kanbanStyles.columns}>
      {CARD_COUNTS.map((cardCount) => (
        <View key={cardCount} style={[kanbanStyles.column, styles.column]}>
          <View style={styles.header}>
            <SkeletonBlock width="40%" height={12} />
          </View>
          {Array.from({ length: cardCount }, (_value, index) => (
            <SkeletonBlock key={index} height={ESTIMATED_CARD_HEIGHT} isFaint />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP, padding: COLUMN_PADDING },
  header: { padding: spacing.sm },
});
