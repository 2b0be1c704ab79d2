import { useEffect, useRef, useState } from 'react';

import type { Classification } from '@/shared/domain/sorting';
import { useLanguage } from '@/shared/i18n';
import { failureOf, useServices } from '@/shared/services';
import type { PhotoOrigin } from '@/shared/services/photo-source';
import type { SortClassifier } from '@/shared/services/sort-classifier';

type PhotoProblem = 'denied' | 'unreadable' | 'misconfigured' | 'no-answer';

type PhotoScanState =
  | { status: 'idle'; problem?: PhotoProblem }
  | { status: 'picking' }
  | { status: 'classifying' }
  | { status: 'answered'; classification: Classification };

interface PhotoScanner {
  state: PhotoScanState;
  start: (origin: PhotoOrigin) => void;
  /** Also cancels a scan that is under way, whose answer is then ignored. */
  reset: () => void;
}

export function usePhotoScan(classifier: SortClassifier): PhotoScanner {
  const { photoSource } = useServices();
  const language = useLanguage();
  const [state, setState] = useState<PhotoScanState>({ status: 'idle' });
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function scan(origin: PhotoOrigin, signal: AbortSignal): Promise<PhotoScanState> {
    const photo = await photoSource.pick(origin).catch(() => null);
    if (!photo) return { status: 'idle', problem: 'unreadable' };
    if (photo.status === 'denied') return { status: 'idle', problem: 'denied' };
    if (photo.status !== 'picked' || signal.aborted) return { status: 'idle' };

    setState({ status: 'classifying' });
    return classifier.classify(photo.jpeg, language, signal).then(
      (classification) => ({ status: 'answered', classification }),
      (error: unknown) => ({
        status: 'idle',
        problem: failureOf(error) === 'misconfigured' ? 'misconfigured' : 'no-answer',
      }),
    );
  }

  function reset(): void {
    running.current?.abort();
    setState({ status: 'idle' });
  }

  function start(origin: PhotoOrigin): void {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setState({ status: 'picking' });
    void scan(origin, signal).then((outcome) => signal.aborted || setState(outcome));
  }

  return { state, start, reset };
}
