import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Whereabouts } from '@/shared/domain/geo';
import { useLinks } from '@/shared/hooks/use-links';
import { Banner, IconLine } from '@/shared/ui';

interface WhereaboutsNoteProps {
  state: Whereabouts['state'];
  town: string;
  onLocate: () => void;
}

/** Says where distances are measured from, and how to get them from the user's position. */
export function WhereaboutsNote({ state, town, onLocate }: WhereaboutsNoteProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { openAppSettings } = useLinks();

  if (state === 'near-home' || state === 'locating') {
    return (
      <IconLine icon={state === 'locating' ? 'crosshairs' : 'crosshairs-gps'}>
        {t(`location.${state}`, { town })}
      </IconLine>
    );
  }
  if (state === 'away')
    return <Banner icon="home-map-marker" message={t('location.away', { town })} />;

  const retry = { label: t('common:retry'), onPress: onLocate };
  const remedies = {
    abroad: undefined,
    denied: { label: t('location.allow'), onPress: onLocate },
    blocked: { label: t('common:openPhoneSettings'), onPress: openAppSettings },
    'switched-off': retry,
    'not-found': retry,
  };
  return (
    <Banner
      icon="crosshairs-off"
      message={`${t(`location.${state}`)} ${t('location.fromCentre', { town })}`}
      action={remedies[state]}
    />
  );
}
