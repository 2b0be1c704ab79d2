import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colours } from '@/shared/theme';

const WATER = '#0F2733';

const SIDE_STREETS = Array.from({ length: 24 }, (_, index) => {
  const at = index * 25 + ((index * 7) % 11) - 100;
  return `M${at} -120 q${(index % 3) * 12 - 12} 240 0 480 M-100 ${at} q300 ${(index % 4) * 10 - 15} 600 0`;
}).join(' ');

const MAIN_ROADS = [
  'M-10 70 C90 90 150 100 215 135 S330 200 410 205',
  'M250 -10 C240 60 205 110 190 160 S170 230 175 270',
  'M70 130 C60 50 150 18 225 24 S352 80 342 145 S270 238 190 232 S78 200 70 130',
].join(' ');

/** An imaginary town: a river, some parks, a ring road and its streets. */
export function DrawnTown(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 260" preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(-14 200 130)">
        <Path d={SIDE_STREETS} stroke={colours.raised} strokeWidth={2.5} fill="none" />
        <G fill={colours['accent-wash']}>
          <Rect x={280} y={78} width={72} height={48} rx={10} />
          <Rect x={80} y={158} width={50} height={44} rx={10} />
          <Rect x={20} y={-20} width={58} height={46} rx={10} />
        </G>
      </G>
      <Path
        d="M120 -10 C170 50 120 90 70 110 S10 190 -10 230"
        stroke={WATER}
        strokeWidth={16}
        fill="none"
      />
      <Path d="M410 120 C350 150 330 215 270 270" stroke={WATER} strokeWidth={8} fill="none" />
      <Path d={MAIN_ROADS} stroke={colours.card} strokeWidth={9} fill="none" />
      <Path d={MAIN_ROADS} stroke={colours.line} strokeWidth={5} fill="none" />
    </Svg>
  );
}
