import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Medal, type MedalDesign, spokes } from '../medal';

const SIZE = 220;
const RAYS = spokes(12, 90, 104);
const SPARKS = spokes(12, 95, 96);
const SPRING = { duration: 700, dampingRatio: 0.55 };

/** A medal that springs out of its rays. With Reduce Motion it is simply there. */
export function MedalBurst({ design }: { design: MedalDesign }): ReactElement {
  const arrival = useSharedValue(useReducedMotion() ? 1 : 0);
  const grow = useAnimatedStyle(() => ({ transform: [{ scale: 0.3 + 0.7 * arrival.get() }] }));
  const turn = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * arrival.get() }, { rotate: `${60 * arrival.get()}deg` }],
  }));

  useEffect(() => arrival.set(withSpring(1, SPRING)), [arrival]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ height: SIZE }}>
      <Animated.View style={[{ position: 'absolute' }, turn]}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <Circle r={82} fill={design.colour} opacity={0.1} />
          <Path d={RAYS} stroke={design.colour} strokeWidth={4} strokeLinecap="round" />
          <Path
            d={SPARKS}
            stroke={design.colour}
            strokeWidth={4}
            strokeLinecap="round"
            opacity={0.5}
            transform="rotate(15)"
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[{ marginTop: 20 }, grow]}>
        <Medal design={design} size={128} />
      </Animated.View>
    </View>
  );
}
