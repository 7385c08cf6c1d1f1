import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MemberAvatar from './MemberAvatar';
import { type ColorName, colors, radius } from '../../config/theme';

const MAX_AVATAR_COUNT = 3;
const OVERLAP = 9;

interface AvatarGroupProps {
  userIds: readonly string[];
  /** The colour behind the group, which separates the avatars. */
  fill: ColorName;
}

export default function AvatarGroup({ userIds, fill }: AvatarGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map((userId) => (
        <View key={userId} style={[styles.ring, { borderColor: colors[fill] }]}>
          <MemberAvatar userId={userId} size={26} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingLeft: OVERLAP },
  ring: { marginLeft: -OVERLAP, borderWidth: 2, borderRadius: radius.full },
});
