import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    timer = setTimeout(tick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    onTick();
  }
  tick();
  // Timers stand still in the background.
  const appState = AppState.addEventListener('change', onTick);

  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Looks at the clock on each full minute, and renders only when the reading has changed. */
export function useClock<Reading extends string | number | undefined>(
  read: (now: Date) => Reading,
): Reading {
  return useSyncExternalStore(watchClock, () => read(new Date()));
}
