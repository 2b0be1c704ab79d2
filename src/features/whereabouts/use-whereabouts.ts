import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  type LocationProblem,
  type Position,
  type Whereabouts,
  whereaboutsFrom,
} from '@/shared/domain/geo';
import { useServices } from '@/shared/services';

/** Locates the device whenever the screen comes into view. The position is never stored. */
export function useWhereabouts(homeCentre: Position): Whereabouts & { locateAgain: () => void } {
  const { locator } = useServices();
  const focused = useIsFocused();
  const [located, setLocated] = useState<Position | LocationProblem | 'locating'>('locating');

  useEffect(() => {
    if (!focused) return;
    void locator.locate().then(setLocated);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void locator.locate().then(setLocated);
    });
    return () => subscription.remove();
  }, [focused, locator]);

  function locateAgain(): void {
    setLocated('locating');
    void locator.locate({ askAgain: true }).then(setLocated);
  }

  return { ...whereaboutsFrom(located, homeCentre), locateAgain };
}
