import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_TEXT_SCALE, textScaleLimits } from '@/shared/theme';

const VARIANTS = {
  display: 'font-heavy text-display',
  title: 'font-heavy text-title',
  heading: 'font-strong text-heading',
  label: 'font-strong text-body',
  body: 'font-regular text-body',
  eyebrow: 'font-strong text-caption',
  caption: 'font-regular text-caption',
  tiny: 'font-strong text-tiny',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  ground: 'text-ground',
};

type Variant = keyof typeof VARIANTS;
export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={textScaleLimits[variant] ?? MAX_TEXT_SCALE}
      {...props}
    />
  );
}
