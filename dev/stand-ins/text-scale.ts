import { Platform } from 'react-native';

import { textScaleLimits, typeScale } from '@/shared/theme';

import { inScenario } from '../scenario.store';

const LARGE_TEXT_SCALE = 2;

/** Does in a browser what a phone's text size setting does, the limits on titles included. */
function enlargeBrowserText(): number {
  const capped = Object.entries(typeScale).flatMap(([name, { size, lineHeight }]) => {
    const limit = textScaleLimits[name];
    return limit
      ? `body .text-${name} { font-size: ${size * limit}px; line-height: ${lineHeight * limit}px }`
      : [];
  });
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = [`html { font-size: ${LARGE_TEXT_SCALE * 100}% }`, ...capped].join('\n');
  return LARGE_TEXT_SCALE;
}

export const browserTextScale =
  Platform.OS === 'web' && inScenario('large-text') ? enlargeBrowserText() : undefined;
