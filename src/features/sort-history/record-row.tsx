import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { belgianClockTime } from '@/shared/domain/dates';
import type { ScanRecord } from '@/shared/domain/rewards';
import { getStream } from '@/shared/domain/streams';
import { useLanguage } from '@/shared/i18n';
import { colours } from '@/shared/theme';
import { Icon, iconNamed, IconTile, Text } from '@/shared/ui';

import { useRecordName } from './use-record-name';

const SWIPE_TO_DELETE = 96;

function renderDeleteBackdrop(): ReactElement {
  return (
    <View className="flex-1 items-end justify-center rounded-control bg-danger px-6">
      <Icon name="trash-can" size={24} colour={colours.ground} />
    </View>
  );
}

interface RecordRowProps {
  record: ScanRecord;
  onDelete: () => void;
}

export function RecordRow({ record, onDelete }: RecordRowProps): ReactElement {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  const { id, streamId, source, createdAt, pointsAwarded: points } = record;
  const itemName = useRecordName()(record);
  const stream = getStream(streamId);
  const details = [
    stream.label[language],
    t(`history.sources.${source}`),
    belgianClockTime(new Date(createdAt)),
  ];

  return (
    // The key keeps the list from recycling a swiped row for another record.
    <Swipeable
      key={id}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={renderDeleteBackdrop}
      onSwipeableOpen={onDelete}
    >
      <View className="flex-row items-center rounded-control border border-line bg-card py-3 pl-3">
        <IconTile name={iconNamed(stream.icon)} colour={stream.colour} />
        <View className="ml-3 flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="label" className="shrink">
              {itemName}
            </Text>
            <Text variant="label" tone={points > 0 ? 'accent' : 'muted'}>{`+${points}`}</Text>
          </View>
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
        </View>
        <Pressable
          role="button"
          aria-label={t('history.deleteItem', { itemName })}
          onPress={onDelete}
          className="h-11 w-12 items-center justify-center active:opacity-70"
        >
          <Icon name="trash-can-outline" />
        </Pressable>
      </View>
    </Swipeable>
  );
}
