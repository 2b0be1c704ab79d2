import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinks } from '@/shared/hooks/use-links';
import { useOnline } from '@/shared/hooks/use-online';
import type { SortClassifier } from '@/shared/services/sort-classifier';
import { Banner, Button, HeroCard, Loading } from '@/shared/ui';

import { CaptureCard } from './capture-card';
import { PhotoResult } from './photo-result';
import { usePhotoScan } from './use-photo-scan';

interface PhotoScanProps {
  classifier: SortClassifier;
  onSearch: () => void;
  /** Called when there is something new to see at the top. */
  onStage: () => void;
  /** Shown under the camera, until there is a photo to talk about. */
  children: ReactElement;
}

export function PhotoScan({
  classifier,
  onSearch,
  onStage,
  children,
}: PhotoScanProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const online = useOnline();
  const { openAppSettings } = useLinks();
  const { state, start, reset } = usePhotoScan(classifier);

  useEffect(() => {
    onStage();
  }, [state, onStage]);

  if (state.status === 'answered') {
    return <PhotoResult classification={state.classification} onSearch={onSearch} onDone={reset} />;
  }
  if (state.status === 'classifying') {
    return (
      <HeroCard>
        <Loading label={t('classifying')} />
        <Button variant="secondary" label={t('common:cancel')} onPress={reset} />
      </HeroCard>
    );
  }
  if (!online) return children;

  const problem = state.status === 'idle' && state.problem;
  return (
    <>
      {problem && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t(`problem.${problem}.title`)}
          message={t(`problem.${problem}.message`)}
          action={
            problem === 'denied'
              ? { label: t('common:openPhoneSettings'), onPress: openAppSettings }
              : { label: t('searchInstead'), onPress: onSearch }
          }
        />
      )}
      <CaptureCard host={classifier.host} busy={state.status === 'picking'} onCapture={start} />
      {children}
    </>
  );
}
