import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ReactionResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { formatList } from '../../utils/text';
import AppText from '../Common/AppText';
import BottomSheet from '../Common/BottomSheet';

interface ReactionListSheetProps {
  reactions: readonly ReactionResponse[];
  onClose: () => void;
}

export default function ReactionListSheet({
  reactions,
  onClose,
}: ReactionListSheetProps): ReactNode {
  const getMemberName = useGetMemberName();
  return (
    <BottomSheet isOpen title="Reactions" onClose={onClose}>
      <ScrollView contentContainerStyle={layout.screenContent}>
        {reactions.map(({ emoji, userIds }) => (
          <View key={emoji} accessible style={layout.row}>
            <AppText variant="title">{emoji}</AppText>
            <AppText color="textSecondary" style={layout.fill}>
              {formatList(userIds.map(getMemberName))}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
