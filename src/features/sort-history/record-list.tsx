import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { belgianDate, type IsoDate } from '@/shared/domain/dates';
import type { ScanRecord } from '@/shared/domain/rewards';
import { useToday } from '@/shared/hooks/use-today';
import { useContentPadding } from '@/shared/ui';

import { DayHeading } from './day-heading';
import { RecordRow } from './record-row';

interface RecordListProps {
  /** Newest first. */
  records: ScanRecord[];
  header: ReactElement;
  onDelete: (id: string) => void;
}

function dayOf({ createdAt }: ScanRecord): IsoDate {
  return belgianDate(new Date(createdAt));
}

/** Days are found only for the rows in view: a time zone lookup is too slow to do for them all. */
export function RecordList({ records, header, onDelete }: RecordListProps): ReactElement {
  const today = useToday();
  return (
    <FlashList
      data={records}
      keyExtractor={({ id }) => id}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={header}
      // Otherwise a record that is put back at the top would push the list up.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => {
        const day = dayOf(item);
        const newer = records[index - 1];
        return (
          <View className="gap-2 pt-2">
            {(!newer || dayOf(newer) !== day) && <DayHeading day={day} today={today} />}
            <RecordRow record={item} onDelete={() => onDelete(item.id)} />
          </View>
        );
      }}
    />
  );
}
