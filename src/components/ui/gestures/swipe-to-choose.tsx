import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '../icon';
import { Surface } from '../surface';

const CHOOSING_DISTANCE = 96;
const LONGEST_SLIDE = 128;

export type SwipeToChooseProps = {
  testID: string;
  onChoose: () => void;
  /** Draws the card, given the press that does the same as the swipe. */
  children: (onPress: () => void) => ReactNode;
};

/** A swipe to the left, since one to the right means Back on both kinds of phone. */
export function SwipeToChoose({ testID, onChoose, children }: SwipeToChooseProps): ReactElement {
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const reveal = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / CHOOSING_DISTANCE),
  }));

  const swipe = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX(-16)
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(Math.max(-LONGEST_SLIDE, Math.min(0, translationX))))
    .onEnd(({ translationX }, isComplete) => {
      offset.set(withTiming(0));
      if (isComplete && translationX < -CHOOSING_DISTANCE) onChoose();
    });

  // A browser ends a mouse drag with a click, while the card is still on its way back.
  const press = (): void => {
    if (offset.get() === 0) onChoose();
  };

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <Animated.View style={[{ position: 'absolute', inset: 0 }, reveal]}>
        <Surface fill="action" className="flex-1 items-end justify-center rounded-3xl pr-8">
          <Icon icon={Check} size={32} />
        </Surface>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>{children(press)}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
