import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ZOOM = { doubleTap: 2.5, max: 6 };

function withinEdges(offset: number, side: number, scale: number) {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

export type ZoomableProps = { children: ReactNode };

/** Pinch or tap twice to zoom, and drag to look around. */
export function Zoomable({ children }: ZoomableProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, ZOOM.max)));
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(withinEdges(x.get() + changeX, width, scale.get()));
    y.set(withinEdges(y.get() + changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM.doubleTap)));

  const zoomed = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: withinEdges(x.get(), width, scale.get()) },
      { translateY: withinEdges(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={zoomed}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
