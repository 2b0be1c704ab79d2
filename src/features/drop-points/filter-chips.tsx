import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DROP_POINT_TYPES, type DropPointType, type PointFilter } from '@/shared/domain/geo';
import { Chip, StreamChip, Text, TextButton } from '@/shared/ui';

import { POINT_LOOKS } from './point-look';

interface FilterChipsProps {
  filter: PointFilter;
  onChoose: (type: DropPointType | undefined) => void;
}

export function FilterChips({ filter, onChoose }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label={t('filter.label')} className="flex-row flex-wrap gap-2">
        {[undefined, ...DROP_POINT_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={t(`filter.${type ?? 'all'}`)}
            icon={type && POINT_LOOKS[type].icon}
            selected={type === filter.type}
            onPress={() => onChoose(type)}
          />
        ))}
      </View>
      {filter.streamId && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <View className="max-w-full flex-row flex-wrap items-center gap-2">
            <Text variant="caption" tone="muted">
              {t('filter.onlyFor')}
            </Text>
            <StreamChip streamId={filter.streamId} />
          </View>
          <TextButton label={t('filter.widen')} onPress={() => onChoose(filter.type)} />
        </View>
      )}
    </View>
  );
}
