import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

const DURATION_MILLISECONDS = 6000;
/** Clears a screen's footer. */
const BOTTOM_OFFSET = 84;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function dismissToast(): void {
  toast.dismiss();
}

function Toast({ message, isError, action }: ToastContent) {
  const { colors } = useTheme();
  return (
    <Row
      style={{
        minHeight: 54,
        marginHorizontal: SPACE.screen,
        paddingHorizontal: SPACE.inset,
        paddingVertical: SPACE.tiny,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: isError ? colors.negative : colors.outline,
        backgroundColor: isError ? colors.negativeSurface : colors.card,
      }}
    >
      <Icon
        name={isError ? 'error' : 'check_circle'}
        size={20}
        tone={isError ? 'negative' : 'accent'}
      />
      <Text grows role="alert" variant="label">
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

/** Shows a toast in place of the current one. */
export function showToast(content: ToastContent): void {
  dismissToast();
  toast.custom(<Toast {...content} />);
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      duration={DURATION_MILLISECONDS}
      visibleToasts={1}
      // The iOS overlay is modal and would confine VoiceOver to the toast.
      fullWindowOverlay={false}
    />
  );
}
