import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Appointment } from '@/domain/model/day';
import { Hatch, HATCH_SIZE } from '@/ui/Hatch';
import { Text } from '@/ui/Text';

const BLINK_MILLISECONDS = 700;
const DIMMED_OPACITY = 0.35;

/** Runs on the UI thread and causes no React render. */
function Blink({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: BLINK_MILLISECONDS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  return (
    <Animated.View testID="blink" style={style}>
      {children}
    </Animated.View>
  );
}

interface Props {
  appointment: Appointment;
  /** Shows blinking as bold, as print does. */
  isStatic?: boolean;
  isLarge?: boolean;
}

export function AppointmentChip({ appointment, isStatic, isLarge }: Props) {
  const { title, textColor, backgroundColor, highlight } = appointment;
  const prefersReducedMotion = useReducedMotion();
  const isBold = highlight === 'blink' && (isStatic || prefersReducedMotion);
  const [regularVariant, boldVariant] = isLarge
    ? (['caption', 'label'] as const)
    : (['micro', 'microStrong'] as const);
  const chip = (
    <View
      style={{
        maxWidth: HATCH_SIZE,
        paddingHorizontal: isLarge ? 8 : 2,
        paddingVertical: isLarge ? 2 : 0,
        borderRadius: 4,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      {highlight === 'hatch' && <Hatch color={textColor} />}
      <Text
        numberOfLines={1}
        ellipsizeMode="clip"
        variant={isBold ? boldVariant : regularVariant}
        style={{ color: textColor }}
      >
        {title}
      </Text>
    </View>
  );
  return highlight === 'blink' && !isBold ? <Blink>{chip}</Blink> : chip;
}
