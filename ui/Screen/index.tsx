import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from '../Stack';
import { SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

/** Keeps a focused field's hint or error visible above the keyboard. */
const KEYBOARD_CLEARANCE = 70;

interface Props {
  header: ReactNode;
  /** Stays in reach of the thumb, below the content. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a long list. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ScreenContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <Stack style={{ padding: SPACE.screen, paddingTop: SPACE.tiny }}>{children}</Stack>
    </KeyboardAwareScrollView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Stack
      gap={6}
      style={{
        paddingHorizontal: SPACE.screen,
        paddingVertical: SPACE.gap,
        borderTopWidth: 1,
        borderTopColor: colors.control,
      }}
    >
      {children}
    </Stack>
  );
}

export function Screen({ header, footer, scrolls = true, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingBottom: insets.bottom, backgroundColor: colors.screen }}>
      {header}
      {scrolls ? (
        <ScreenContent>{children}</ScreenContent>
      ) : (
        <View style={{ flex: 1 }}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
