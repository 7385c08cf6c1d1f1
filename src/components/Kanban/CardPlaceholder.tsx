import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { kanbanStyles } from './styles/kanbanStyles';
import { colors } from '../../config/theme';
import { CARD_GAP } from '../../utils/kanbanGeometry';
import AppText from '../Common/AppText';

interface CardPlaceholderProps {
  kind: 'source' | 'target';
  height: number;
}

export default function CardPlaceholder({ kind, height }: CardPlaceholderProps): ReactNode {
  return (
    <View style={[kanbanStyles.card, styles.placeholder, styles[kind], { height }]}>
      {kind === 'target' && (
        <AppText variant="label" weight="medium" color="accentText" align="center">
          Drop here
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginBottom: CARD_GAP, borderStyle: 'dashed' },
  source: { borderColor: colors.chartMuted, backgroundColor: colors.transparent },
  target: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
});
