import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from '../../state/motion.js';
import { MOTION_MS } from '../../theme.js';

/** Fades and rises into place when it first shows, unless the device asks for less motion. */
export default function Rise({ distance = 8, style, ...viewProps }) {
  const isStill = useReducedMotion();
  const [arrival] = useState(() => new Animated.Value(isStill ? 1 : 0));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const motion = Animated.timing(arrival, { toValue: 1, duration: MOTION_MS, useNativeDriver });
    motion.start();
    return () => motion.stop();
  }, [arrival]);

  const between = (from, to) =>
    arrival.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const entrance = { opacity: between(0.4, 1), transform: [{ translateY: between(distance, 0) }] };
  return <Animated.View style={[style, entrance]} {...viewProps} />;
}
