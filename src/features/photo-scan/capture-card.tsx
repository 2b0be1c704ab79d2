import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoOrigin } from '@/shared/services/photo-source';
import { acceptPhotoHost, useScanStore } from '@/shared/stores/scan';
import { colours } from '@/shared/theme';
import { Button, HeroCard, IconTile, Text, useAnnouncement } from '@/shared/ui';

interface CaptureCardProps {
  host: string;
  busy: boolean;
  onCapture: (origin: PhotoOrigin) => void;
}

export function CaptureCard({ host, busy, onCapture }: CaptureCardProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const accepted = useScanStore((state) => state.acceptedPhotoHost === host);
  const [awaitingConsent, setAwaitingConsent] = useState<PhotoOrigin>();
  const request = accepted ? onCapture : setAwaitingConsent;
  useAnnouncement(awaitingConsent && t('consent.message', { host }));

  function consent(origin: PhotoOrigin): void {
    acceptPhotoHost(host);
    setAwaitingConsent(undefined);
    onCapture(origin);
  }

  // Not a dialog: iOS cannot open the camera over a modal that is still closing.
  if (awaitingConsent) {
    return (
      <HeroCard>
        <IconTile name="shield-lock-outline" size={52} colour={colours.accent} />
        <Text variant="heading">{t('consent.title')}</Text>
        <Text tone="muted">{t('consent.message', { host })}</Text>
        <Button label={t('consent.accept')} onPress={() => consent(awaitingConsent)} />
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={() => setAwaitingConsent(undefined)}
        />
      </HeroCard>
    );
  }

  return (
    <HeroCard>
      <View className="mb-1 flex-row items-center gap-4">
        <IconTile name="line-scan" size={52} colour={colours.accent} />
        <View className="flex-1">
          <Text variant="heading">{t('capture.title')}</Text>
          <Text variant="caption" tone="muted">
            {t('capture.hint')}
          </Text>
        </View>
      </View>
      <Button
        icon="camera"
        label={t('capture.camera')}
        busy={busy}
        onPress={() => request('camera')}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('capture.gallery')}
        disabled={busy}
        onPress={() => request('gallery')}
      />
    </HeroCard>
  );
}
