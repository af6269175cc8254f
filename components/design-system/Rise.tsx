import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';

type RiseProps = { from: number; style?: ViewStyle; children: ReactNode };

/** Slides its content into place, from this many points below (or, if negative, above). */
export function Rise({ from, style, children }: RiseProps) {
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : from));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
