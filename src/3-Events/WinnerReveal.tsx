import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, Text } from 'react-native';

import { Icon } from '../Components/Icon';
import type { RaffleEntrant } from '../Storage/raffle-draws';
import { MAX_HEADLINE_SCALE, palette, spacing, textPresets, typefaces } from '../theme';
import { ConfettiBurst } from './ConfettiBurst';

const INITIAL_SCALE = 0.4;
const LONG_NAME_LENGTH = 24;

interface WinnerRevealProps {
  winner: RaffleEntrant;
  isAnimated: boolean;
}

/** Animates once on mount. */
export function WinnerReveal({ winner, isAnimated }: WinnerRevealProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(isAnimated ? INITIAL_SCALE : 1));

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <>
      {isAnimated && <ConfettiBurst />}
      <Animated.View style={[styles.content, { transform: [{ scale }] }]}>
        <Icon name="trophy-outline" size={72} color={palette.warning} />
        <Text style={styles.caption} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
          The winner is
        </Text>
        <Text
          testID="raffle-winner"
          role="heading"
          maxFontSizeMultiplier={1}
          style={[styles.name, winner.name.length > LONG_NAME_LENGTH && styles.longName]}
        >
          {winner.name}
        </Text>
        {winner.company !== null && (
          <Text style={styles.company} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
            {winner.company}
          </Text>
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.tight },
  caption: { ...textPresets.fieldLabel, fontSize: 20 },
  name: {
    alignSelf: 'stretch',
    fontFamily: typefaces.headline,
    fontSize: 42,
    textAlign: 'center',
    color: palette.text,
  },
  longName: { fontSize: 30 },
  company: { fontFamily: typefaces.serif, fontSize: 22, textAlign: 'center', color: palette.text },
});
