import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { printColours } from '@/shared/theme';

// Simplified outlines on a 100 by 100 square, enough to recognise the printed mark.

const line = {
  fill: 'none',
  stroke: printColours.ink,
  strokeWidth: 5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const ARROW_TRIANGLE: ReactElement = (
  <G {...line} strokeWidth={4}>
    {[0, 120, 240].map((angle) => (
      <Path
        key={angle}
        transform={`rotate(${angle} 50 55)`}
        d="M29 38L44 13Q50 5 56 13L71 38M61 35L71 38L73 28"
      />
    ))}
  </G>
);

export const RED_DIAMOND: ReactElement = (
  <Path {...line} stroke={printColours.red} strokeWidth={7} d="M50 6L94 50L50 94L6 50Z" />
);

export const ORANGE_SQUARE: ReactElement = (
  <Rect {...line} x={14} y={14} width={72} height={72} strokeWidth={3} fill={printColours.orange} />
);

export const RING: ReactElement = <Circle {...line} cx={50} cy={50} r={40} strokeWidth={4} />;

export const CROSSED_OUT_BIN: ReactElement = (
  <G {...line}>
    <Path d="M30 24H70M34 24L39 68H58M66 24L62 58M44 17H56" />
    <Circle cx={62} cy={66} r={6} />
    <Path d="M18 14L82 72M82 14L18 72" strokeWidth={3} />
    <Path d="M24 86H76" strokeWidth={8} strokeLinecap="butt" />
  </G>
);

export const GREEN_DOT: ReactElement = (
  <G>
    <Circle cx={50} cy={50} r={38} fill={printColours.lightGreen} />
    <Path
      fill={printColours.green}
      d="M50 12A38 38 0 0 0 50 88C66 88 74 74 64 64L72 56L44 52L56 48L28 44L36 36C26 26 34 12 50 12Z"
    />
    <Circle {...line} cx={50} cy={50} r={38} strokeWidth={3} stroke={printColours.green} />
  </G>
);

export const FLAME_OVER_CIRCLE: ReactElement = (
  <G>
    {RED_DIAMOND}
    <Path
      fill={printColours.ink}
      d="M37 52Q33 42 39 35Q41 41 44 40Q44 30 51 23Q52 33 57 39Q60 38 61 35Q67 44 63 52Q50 38 37 52Z"
    />
    <Circle {...line} cx={50} cy={59} r={10} />
  </G>
);

export const TORSO_WITH_STAR: ReactElement = (
  <G>
    {RED_DIAMOND}
    <Circle cx={50} cy={32} r={8} fill={printColours.ink} />
    <Path fill={printColours.ink} d="M32 58Q32 43 44 42H56Q68 43 68 58L50 78Z" />
    <Path
      {...line}
      stroke={printColours.paper}
      strokeWidth={3}
      d="M50 48V66M42 52L58 62M58 52L42 62"
    />
  </G>
);
