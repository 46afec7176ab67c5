import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  isCovered: boolean;
  children: ReactNode;
}

/** The content below a dialog or a sheet. Screen readers skip it while it is covered. */
export function Underlay({ isCovered, children }: Props) {
  return (
    // A flattened view would come and go with `aria-hidden`, and detach the native screens each time.
    <View collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
