import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CollectionDay } from '@/shared/domain/schedule';
import { Button } from '@/shared/ui';

import { DayCard } from './day-card';

const DAYS_PER_PAGE = 8;

export function CollectionList({ days }: { days: CollectionDay[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const [shown, setShown] = useState(DAYS_PER_PAGE);
  return (
    <View className="gap-3">
      {days.slice(0, shown).map((day) => (
        <DayCard key={day.date} {...day} />
      ))}
      {days.length > shown && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setShown(shown + DAYS_PER_PAGE)}
        />
      )}
    </View>
  );
}
