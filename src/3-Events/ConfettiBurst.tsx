import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { palette } from '../theme';

const DURATION_MS = 2400;
const PARTICLE_COUNT = 56;
const MAX_RADIUS = 220;
const FALL_DISTANCE = 110;
const PARTICLE_COLORS = [
  palette.warning,
  palette.accent,
  palette.sectionTitle,
  palette.success,
  palette.text,
];

/** Successive multiples of this angle cover a disc evenly, without visible rows. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const radius = MAX_RADIUS * Math.sqrt((index + 1) / PARTICLE_COUNT);
  return {
    offsetX: radius * Math.cos(index * GOLDEN_ANGLE),
    offsetY: radius * Math.sin(index * GOLDEN_ANGLE) * 0.7,
    rotation: `${(index % 2 === 0 ? 1 : -1) * (360 + index * 13)}deg`,
    color: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  };
});

/** Plays once on mount, from the center of its parent. */
export function ConfettiBurst(): ReactElement {
  const [expansion] = useState(() => new Animated.Value(0));
  const [fall] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const config = { toValue: 1, duration: DURATION_MS, useNativeDriver: true };
    const animation = Animated.parallel([
      Animated.timing(expansion, { ...config, easing: Easing.out(Easing.exp) }),
      Animated.timing(fall, { ...config, easing: Easing.linear }),
    ]);
    animation.start();
    return () => animation.stop();
  }, [expansion, fall]);

  const containerMotion = {
    opacity: fall.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 1, 0] }),
    transform: [{ translateY: Animated.multiply(fall, FALL_DISTANCE) }],
  };

  return (
    <View testID="confetti" aria-hidden style={styles.overlay}>
      <Animated.View style={containerMotion}>
        {PARTICLES.map(({ offsetX, offsetY, rotation, color }) => (
          <Animated.View
            key={rotation}
            style={[
              styles.particle,
              {
                backgroundColor: color,
                transform: [
                  { translateX: Animated.multiply(expansion, offsetX) },
                  { translateY: Animated.multiply(expansion, offsetY) },
                  {
                    rotate: fall.interpolate({
                      inputRange: [0, 1],
                      outputRange: ['0deg', rotation],
                    }),
                  },
                ],
              },
            ]}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: FALL_DISTANCE / 2,
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 6, height: 12, borderRadius: 1 },
});
