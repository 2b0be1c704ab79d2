import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { colours } from '@/shared/theme';

import { Icon, type IconName } from './icon';
import { Spinner } from './loading';
import { Text, type Tone } from './text';

const VARIANTS = {
  primary: { surface: 'bg-accent', tone: 'ground' },
  secondary: { surface: 'border border-line bg-raised', tone: 'ink' },
  danger: { surface: 'bg-danger', tone: 'ground' },
  quiet: { surface: '', tone: 'accent' },
} satisfies Record<string, { surface: string; tone: Tone }>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { surface, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-5 py-3 active:opacity-70 ${surface} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <Spinner colour={colours[tone]} />
      ) : (
        icon && <Icon name={icon} colour={colours[tone]} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled = false,
}: Action & { icon: IconName; disabled?: boolean }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full border border-line bg-raised active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} colour={colours.ink} />
    </Pressable>
  );
}

/** A light action that lines up with the text around it. */
export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
}: Action & { icon?: IconName; tone?: Tone }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 self-start py-2 active:opacity-70"
    >
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} colour={colours[tone]} />}
    </Pressable>
  );
}
