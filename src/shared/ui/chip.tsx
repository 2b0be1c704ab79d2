import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { colours } from '@/shared/theme';

import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps extends Action {
  icon?: IconName;
  /** Makes the chip one of a set of choices rather than a button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-[22px] border px-3.5 active:opacity-70 ${selected ? 'border-accent bg-accent' : 'border-line bg-card'}`}
    >
      {icon && <Icon name={icon} size={16} colour={selected ? colours.ground : colours.muted} />}
      <Text variant="eyebrow" tone={selected ? 'ground' : 'ink'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
