import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE } from '../theme/theme';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  grows?: boolean;
}

export function Stack({ gap = SPACE.gap, align, grows, style, ...props }: Props) {
  return <View {...props} style={[{ gap, alignItems: align }, grows && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', wraps, style, ...props }: Props & { wraps?: boolean }) {
  return (
    <Stack
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
