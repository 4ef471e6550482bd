import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const CLOSING_DISTANCE = 96;
const CLOSING_SPEED = 900;

export type DragToCloseProps = {
  onClose: () => void;
  /** Draws the panel, given the handle that drags it. */
  children: (handle: ReactElement | null) => ReactNode;
};

/** Reanimated skips the spring back by itself when the system asks for less motion. */
export function DragToClose({ onClose, children }: DragToCloseProps): ReactElement {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) onClose();
      offset.set(withTiming(0));
    });

  return (
    // On Android a modal is a window of its own, outside the app's gesture root.
    <GestureHandlerRootView style={{ flexShrink: 1 }}>
      <Animated.View style={[{ flexShrink: 1 }, style]}>
        {children(
          <GestureDetector gesture={drag}>
            <View
              collapsable={false}
              testID="sheet-handle"
              className="absolute inset-0 items-center pt-2"
            >
              <View className="h-1 w-10 rounded-full bg-edge" />
            </View>
          </GestureDetector>,
        )}
      </Animated.View>
    </GestureHandlerRootView>
  );
}
