import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 15;
const STEP_DISTANCE = 50;

interface Props {
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** The content follows the finger. After a long enough swipe it slides back in from the other side. */
export function MonthSwipe({ onStep, children }: Props) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .withTestId('monthSwipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= STEP_DISTANCE) {
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
        offset.set(-translationX);
      }
      offset.set(withTiming(0, { duration: 180 }));
    });
  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[{ flexGrow: 1 }, style]}>{children}</Animated.View>
    </GestureDetector>
  );
}
