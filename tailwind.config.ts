import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { colours, fonts, radii, typeScale } from './src/shared/theme/tokens';

function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

const REM = 16;

export default {
  content: ['./{app,src}/**/*.tsx', './dev/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typed export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colours, transparent: 'transparent' },
    fontFamily: fonts,
    // Only text is in rem, so that a browser's text size setting acts like a phone's.
    fontSize: mapValues(typeScale, ({ size, lineHeight }): [string, string] => [
      `${size / REM}rem`,
      `${lineHeight / REM}rem`,
    ]),
    spacing: mapValues({ ...defaultTheme.spacing }, (length) =>
      length.endsWith('rem') ? `${parseFloat(length) * REM}px` : length,
    ),
    extend: { borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
} satisfies Config;
