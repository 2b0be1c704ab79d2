import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

// Below this many points of width per unit of text scale, a long word no longer fits beside an icon.
const MIN_ROOMY_WIDTH = 260;

/** For an entry point whose platform does not report its text scale. */
export const TextScaleContext = createContext<number | undefined>(undefined);

export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(TextScaleContext) ?? fontScale;
}

/** True when the text is so large that decoration must give way to it. */
export function useLargeText(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_ROOMY_WIDTH;
}
