import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place, Street } from '@/shared/domain/address';
import { MIN_STREET_QUERY_LENGTH } from '@/shared/services/schedule-source';
import { Banner, Loading, Row, RowGroup, Text } from '@/shared/ui';

import { useStreetSearch } from './use-street-search';

const MAX_SUGGESTIONS = 12;

interface StreetSuggestionsProps {
  place: Place;
  typed: string;
  onPick: (street: Street) => void;
}

export function StreetSuggestions({ place, typed, onPick }: StreetSuggestionsProps): ReactElement {
  const { t } = useTranslation(['address', 'common']);
  const search = useStreetSearch(place, typed);

  switch (search.status) {
    case 'waiting':
      return (
        <Text variant="caption" tone="muted">
          {t('street.waiting', { letters: MIN_STREET_QUERY_LENGTH })}
        </Text>
      );
    case 'searching':
      return <Loading label={t('street.searching')} />;
    case 'offline':
      return <Banner tone="warning" icon="wifi-off" message={t('street.offline')} />;
    case 'not-found':
    case 'no-calendar':
      return (
        <Banner
          tone="warning"
          icon="map-marker-question-outline"
          message={t(`street.${search.status}`, { postcode: place.postcode })}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          message={t('street.failed')}
          action={{ label: t('common:retry'), onPress: search.retry }}
        />
      );
    case 'found':
      return (
        <>
          <RowGroup>
            {search.streets.slice(0, MAX_SUGGESTIONS).map((street) => (
              <Row
                key={`${street.id} ${street.name}`}
                title={street.name}
                onPress={() => onPick(street)}
              />
            ))}
          </RowGroup>
          {search.streets.length > MAX_SUGGESTIONS && (
            <Text variant="caption" tone="muted">
              {t('street.more')}
            </Text>
          )}
        </>
      );
  }
}
