import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Surface } from '@/components/ui/surface';

const CHOOSING_DISTANCE = 96;
const LONGEST_SLIDE = 128;
/** A browser follows the end of a mouse drag with a click, which is not a press. */
const CLICK_AFTER_DRAG_MS = 300;

export type SwipeToChooseProps = {
  testID: string;
  onChoose: () => void;
  /** Draws the card, given the press that does the same as the swipe. */
  children: (onPress: () => void) => ReactNode;
};

/** A swipe to the left, since one to the right means Back on both kinds of phone. */
export function SwipeToChoose({ testID, onChoose, children }: SwipeToChooseProps): ReactElement {
  const offset = useSharedValue(0);
  const lastDrag = useSharedValue(0);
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
      lastDrag.set(Date.now());
      offset.set(withTiming(0));
      if (isComplete && translationX < -CHOOSING_DISTANCE) onChoose();
    });

  const press = (): void => {
    if (Date.now() - lastDrag.get() > CLICK_AFTER_DRAG_MS) onChoose();
  };

  return (
    <View>
      <Animated.View style={[{ position: 'absolute', inset: 0 }, reveal]}>
        <Surface fill="action" className="flex-1 items-end justify-center rounded-3xl pr-8">
          <Icon icon={Check} size={32} />
        </Surface>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>{children(press)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
