import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colours } from '@/shared/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

function isIconName(name: string): name is IconName {
  return name in MaterialCommunityIcons.glyphMap;
}

/** For names from bundled JSON, which the compiler cannot check. */
export function iconNamed(name: string): IconName {
  if (!isIconName(name)) throw new Error(`Unknown icon: ${name}`);
  return name;
}

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

export function Icon({ name, size = 20, colour = colours.muted }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour} />;
}

/** An icon on a square tinted with its own colour, which must be `#RRGGBB`. */
export function IconTile({ name, size = 40, colour = colours.muted }: IconProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: `${colour}1F`,
      }}
    >
      <Icon name={name} size={size * 0.52} colour={colour} />
    </View>
  );
}
