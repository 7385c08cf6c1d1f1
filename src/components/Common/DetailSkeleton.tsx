import type { ReactNode } from 'react';

import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';
import { layout } from '../../config/theme';

export default function DetailSkeleton(): ReactNode {
  return (
    <Skeleton style={layout.screenContent}>
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock width="40%" height={12} isFaint />
      <SkeletonBlock height={180} isFaint />
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock height={120} isFaint />
    </Skeleton>
  );
}
