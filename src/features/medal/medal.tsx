import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Challenge } from '@/shared/domain/rewards';
import { colours, metals } from '@/shared/theme';
import { Icon, iconNamed } from '@/shared/ui';

import * as shapes from './medal-shapes';

export type MedalDesign = Pick<Challenge, 'tier' | 'icon' | 'colour'>;

interface MedalProps {
  design: MedalDesign;
  size: number;
  locked?: boolean;
  /** How much of a locked medal is earned, from 0 to 1. */
  share?: number;
}

export function Medal({ design, size, locked = false, share = 0 }: MedalProps): ReactElement {
  const id = useId();
  const metal = metals[locked ? 'blank' : design.tier];
  const enamel = locked ? colours.raised : design.colour;
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * shapes.HEIGHT) / shapes.WIDTH} viewBox={shapes.VIEW_BOX}>
        <Defs>
          <LinearGradient id={`${id}rim`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={metal.light} />
            <Stop offset="0.9" stopColor={metal.dark} />
          </LinearGradient>
          <LinearGradient id={`${id}bevel`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={metal.dark} />
            <Stop offset="0.9" stopColor={metal.light} />
          </LinearGradient>
          <LinearGradient id={`${id}shade`} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0.4" stopColor={colours.ground} stopOpacity={0} />
            <Stop offset="1" stopColor={colours.ground} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Path d={shapes.RIBBONS} fill={enamel} opacity={locked ? 1 : 0.8} />
        <Path d={shapes.RIBBON_STRIPES} stroke={metal.light} strokeWidth={4} opacity={0.7} />
        <Path
          d={shapes.OUTLINES[design.tier]}
          fill={`url(#${id}rim)`}
          stroke={`url(#${id}rim)`}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d={shapes.MILLING} stroke={metal.dark} strokeLinecap="round" opacity={0.7} />
        <Circle r={31} fill={enamel} />
        <Path d={shapes.GLOSS} fill={colours.ink} opacity={locked ? 0.03 : 0.3} />
        <Circle r={31.5} fill={`url(#${id}shade)`} stroke={`url(#${id}bevel)`} strokeWidth={3} />
        {locked && share > 0 && (
          <Path
            d={shapes.arc(37, share)}
            fill="none"
            stroke={design.colour}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
        <Icon
          name={iconNamed(design.icon)}
          size={size * 0.38}
          colour={locked ? colours.outline : colours.ground}
        />
      </View>
    </View>
  );
}
