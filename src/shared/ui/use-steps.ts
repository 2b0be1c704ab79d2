import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface StepProgress {
  position: number;
  count: number;
  /** Absent on the first step. */
  back?: () => void;
}

interface Steps<Step> extends StepProgress {
  current: Step;
  goTo: (step: Step) => void;
}

/** Going back, also with Android's button, retraces the steps that were really visited. */
export function useSteps<Step>(steps: readonly [Step, ...Step[]]): Steps<Step> {
  const [trail, setTrail] = useState<Step[]>([]);
  const current = trail.at(-1) ?? steps[0];
  const back = trail.length > 0 ? (): void => setTrail(trail.slice(0, -1)) : undefined;

  useEffect(() => {
    if (!back || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  });

  return {
    current,
    position: steps.indexOf(current) + 1,
    count: steps.length,
    back,
    goTo: (step) => setTrail([...trail, step]),
  };
}
