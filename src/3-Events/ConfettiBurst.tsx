import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { palette } from '../theme';

const DURATION_MS = 2400;
const PARTICLE_COUNT = 60;
const MAX_RADIUS = 210;
const FALL_DISTANCE = 90;
const PARTICLE_COLORS = [palette.warning, palette.accent, palette.error, palette.success];

/** Successive multiples of this angle cover a disc evenly, without visible rows. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function renderParticle(index: number): ReactElement {
  const radius = MAX_RADIUS * Math.sqrt((index + 1) / PARTICLE_COUNT);
  const particleStyle = {
    left: MAX_RADIUS + radius * Math.cos(index * GOLDEN_ANGLE),
    top: MAX_RADIUS + radius * Math.sin(index * GOLDEN_ANGLE),
    transform: [{ rotate: `${index}rad` }],
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  };
  return <View key={index} style={[styles.particle, particleStyle]} />;
}

/** Plays once on mount, from the center of its parent. */
export function ConfettiBurst(): ReactElement {
  const [scale] = useState(() => new Animated.Value(0.1));
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const config = { toValue: 1, duration: DURATION_MS, useNativeDriver: true };
    const animation = Animated.parallel([
      Animated.timing(scale, { ...config, easing: Easing.out(Easing.exp) }),
      Animated.timing(progress, { ...config, easing: Easing.linear }),
    ]);
    animation.start();
    return () => animation.stop();
  }, [scale, progress]);

  const motionStyle = {
    opacity: progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 1, 0] }),
    transform: [
      { translateY: Animated.multiply(progress, FALL_DISTANCE) },
      { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '30deg'] }) },
      { scale },
    ],
  };

  return (
    <View testID="confetti" aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.disc, motionStyle]}>
        {Array.from({ length: PARTICLE_COUNT }, (_, index) => renderParticle(index))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: { width: 2 * MAX_RADIUS, height: 2 * MAX_RADIUS },
  particle: { position: 'absolute', width: 6, height: 12, borderRadius: 1 },
});
