import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';

interface ButtonGroupProps {
  children: ReactNode;
}

/** Buttons that share the width equally, or are stacked when text is large. */
export default function ButtonGroup({ children }: ButtonGroupProps): ReactNode {
  if (useIsLargeText()) {
    return <View style={layout.stack}>{children}</View>;
  }
  return (
    <View style={layout.row}>
      {Children.map(children, (child) => child && <View style={layout.fill}>{child}</View>)}
    </View>
  );
}
