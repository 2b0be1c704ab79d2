import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { localName } from '@/shared/domain/address';
import { directionsUrl, DROP_POINT_TYPE_NAMES, type NearbyPoint } from '@/shared/domain/geo';
import { useLinks } from '@/shared/hooks/use-links';
import { useLanguage } from '@/shared/i18n';
import { Banner, Button, IconTile, Section, StreamChip, Text } from '@/shared/ui';
import { Sheet } from '@/shared/ui/sheet';

import { OpeningStatus } from './opening-status';
import { OpeningWeek } from './opening-week';
import { formatKm, POINT_LOOKS } from './point-look';
import { useWasteLabels } from './use-waste-labels';

interface DropPointSheetProps {
  point: NearbyPoint;
  onClose: () => void;
}

export function DropPointSheet({ point, onClose }: DropPointSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const language = useLanguage();
  const { openUrl } = useLinks();
  const waste = useWasteLabels(point);
  const { type, timetable } = point;
  const address = [point.street, point.town].filter(Boolean).join(', ');

  function openDirections(): void {
    // The sheet would hide the message that no maps app could be opened.
    onClose();
    openUrl(directionsUrl(point, Platform.OS));
  }

  return (
    <Sheet title={localName(point, language)} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <IconTile name={POINT_LOOKS[type].icon} colour={POINT_LOOKS[type].iconColour} size={52} />
        <View className="flex-1">
          <Text variant="label">
            {DROP_POINT_TYPE_NAMES[type][language]} · {formatKm(point.km, language)}
          </Text>
          {address ? (
            <Text variant="caption" tone="muted">
              {address}
            </Text>
          ) : null}
          {timetable && <OpeningStatus timetable={timetable} />}
        </View>
      </View>
      {type === 'park' && (
        <Banner icon="card-account-details-outline" message={t('sheet.residentsOnly')} />
      )}
      <Button icon="directions" label={t('sheet.directions')} onPress={openDirections} />
      {(type === 'park' || type === 'collection') && (
        <Section title={t('hours.title')}>
          {timetable ? (
            <OpeningWeek timetable={timetable} />
          ) : (
            <Text tone="muted">{t('hours.check')}</Text>
          )}
        </Section>
      )}
      <Section title={t(type === 'park' ? 'sheet.usuallyAccepted' : 'sheet.accepted')}>
        <View className="flex-row flex-wrap gap-2">
          {waste.map((chip) => (
            <StreamChip key={chip.label} {...chip} />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}
