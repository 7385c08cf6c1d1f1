import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../config/theme';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';

interface ProfileHeadingProps {
  id: string;
  name: string;
  detail: string;
  shape: 'circle' | 'tile';
}

export default function ProfileHeading({ detail, ...avatarProps }: ProfileHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar {...avatarProps} size={48} />
      <View style={layout.fill}>
        <AppText role="heading" variant="title" selectable>
          {avatarProps.name}
        </AppText>
        {detail !== '' && <AppText color="textMuted">{detail}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
