import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Text } from 'react-native-svg';

import type { Mark, MarkId } from '@/shared/domain/sorting';
import { fonts, printColours } from '@/shared/theme';
import { Icon, type IconName } from '@/shared/ui';

import * as drawings from './drawings';

interface SymbolDesign {
  drawing?: ReactElement;
  icon?: IconName;
  letters?: string;
}

const hazard = (icon: IconName): SymbolDesign => ({ drawing: drawings.RED_DIAMOND, icon });

const DESIGNS: Partial<Record<MarkId, SymbolDesign>> = {
  'ghs-explosive': hazard('bomb'),
  'ghs-flammable': hazard('fire'),
  'ghs-oxidising': { drawing: drawings.FLAME_OVER_CIRCLE },
  'ghs-gas': hazard('gas-cylinder'),
  'ghs-corrosive': hazard('hand-water'),
  'ghs-toxic': hazard('skull-crossbones'),
  'ghs-harmful': hazard('exclamation-thick'),
  'ghs-health': { drawing: drawings.TORSO_WITH_STAR },
  'ghs-environment': hazard('fish'),
  'orange-square': { drawing: drawings.ORANGE_SQUARE, icon: 'close-thick' },
  'crossed-out-bin': { drawing: drawings.CROSSED_OUT_BIN },
  'green-dot': { drawing: drawings.GREEN_DOT },
  'mobius-loop': { icon: 'recycle' },
  tidyman: { icon: 'delete-empty' },
  fsc: { letters: 'FSC' },
  ce: { letters: 'CE' },
  triman: { drawing: drawings.RING, icon: 'walk' },
  'dutch-disposal': { drawing: drawings.RING, icon: 'trash-can-outline' },
  'seedling-logo': { icon: 'sprout-outline' },
  'ok-compost': { drawing: drawings.RING, letters: 'OK' },
  'deposit-mark': { drawing: drawings.RING, icon: 'bottle-wine' },
  'foreign-deposit': { drawing: drawings.RING, icon: 'currency-eur' },
  'eu-sorting-label': { letters: 'EU' },
} satisfies Record<Exclude<MarkId, `code-${string}`>, SymbolDesign>;

const SIZE = 60;

export function MarkSymbol({ mark }: { mark: Mark }): ReactElement {
  const { drawing, icon, letters } = DESIGNS[mark.id] ?? {
    drawing: drawings.ARROW_TRIANGLE,
    letters: mark.code?.split(' ')[0],
  };
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-tile"
      style={{ width: SIZE, height: SIZE, backgroundColor: printColours.paper }}
    >
      <Svg viewBox="-6 -6 112 112" width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {drawing}
        {letters && (
          <Text
            x={50}
            y={mark.group === 'material' ? 64 : 60}
            textAnchor="middle"
            fontFamily={fonts.heavy}
            fontSize={drawing ? 24 : 38}
            fill={printColours.ink}
          >
            {letters}
          </Text>
        )}
      </Svg>
      {icon && (
        <Icon name={icon} size={drawing ? SIZE * 0.4 : SIZE * 0.66} colour={printColours.ink} />
      )}
    </View>
  );
}
