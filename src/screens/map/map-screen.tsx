import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CoverageBanner,
  DropPointMap,
  DropPointRow,
  DropPointSheet,
  FilterChips,
  NoPoints,
  useDropPoints,
  usePointFilter,
} from '@/features/drop-points';
import { useWhereabouts, WhereaboutsNote } from '@/features/whereabouts';
import { getMunicipality, localName } from '@/shared/domain/address';
import { listNearby, type NearbyPoint } from '@/shared/domain/geo';
import { useLanguage } from '@/shared/i18n';
import { useProfile } from '@/shared/stores/profile';
import { ScreenFrame, ScreenHeader, Section, useContentPadding } from '@/shared/ui';

function RowGap(): ReactElement {
  return <View className="h-2" />;
}

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const language = useLanguage();
  const padding = useContentPadding();
  const profile = useProfile();
  const home = getMunicipality(profile.municipalityId);
  const town = localName(home, language);

  const [filter, chooseType] = usePointFilter();
  const { state, origin, userPosition, locateAgain } = useWhereabouts(home);
  const { points, coverage, retry } = useDropPoints(profile, filter.type);
  const [selected, setSelected] = useState<NearbyPoint>();
  const listed = listNearby(points, origin, filter);
  const [park] = listNearby(points, origin, { type: 'park' });

  const list = useRef<FlashListRef<NearbyPoint>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [filter.type, filter.streamId]);

  const parkRow = park && <DropPointRow point={park} onSelect={setSelected} />;
  const header = (
    <View className="gap-4 pb-3">
      <ScreenHeader title={t('title')} subtitle={t('subtitle', { town })} />
      <FilterChips filter={filter} onChoose={chooseType} />
      {listed.length > 0 && <CoverageBanner {...coverage} onRetry={retry} />}
      <DropPointMap
        origin={origin}
        userPosition={userPosition}
        points={listed.length === 0 && park ? [park] : listed}
        onSelect={setSelected}
      />
      {parkRow && filter.streamId === 'electronics' && listed.length > 0 && (
        <Section title={t('forLargeAppliances')}>{parkRow}</Section>
      )}
      <WhereaboutsNote state={state} town={town} onLocate={locateAgain} />
    </View>
  );
  const empty = (
    <NoPoints gap={coverage.gap} town={town} onRetry={retry}>
      {parkRow && <Section title={t('nearestPark')}>{parkRow}</Section>}
    </NoPoints>
  );

  return (
    <ScreenFrame>
      <FlashList
        ref={list}
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DropPointRow point={item} onSelect={setSelected} />}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selected && <DropPointSheet point={selected} onClose={() => setSelected(undefined)} />}
    </ScreenFrame>
  );
}
