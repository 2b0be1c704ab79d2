import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MarkCard, MarkSymbol } from '@/features/product-marks';
import { listMarks, type Mark, type MarkGroup } from '@/shared/domain/sorting';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { Screen, ScreenHeader, SegmentedControl, Text } from '@/shared/ui';
import { Sheet } from '@/shared/ui/sheet';

const GROUPS: MarkGroup[] = ['material', 'hazard', 'other'];

export function MarksScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const [group, setGroup] = useState<MarkGroup>('material');
  const [opened, setOpened] = useState<Mark>();
  const marks = listMarks(useGuideContext()).filter((mark) => mark.group === group);

  return (
    <Screen>
      <ScreenHeader withBack title={t('marks.title')} subtitle={t('marks.subtitle')} />
      <SegmentedControl
        label={t('marks.title')}
        options={GROUPS.map((value) => ({ value, label: t(`marks.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      <View className="flex-row flex-wrap gap-2">
        {marks.map((mark) => (
          <Pressable
            key={mark.id}
            role="button"
            onPress={() => setOpened(mark)}
            className={`grow items-center rounded-control border border-line bg-card p-3 active:bg-raised ${group === 'material' ? 'min-w-[30%] gap-2' : 'w-full flex-row gap-4'}`}
          >
            <MarkSymbol mark={mark} />
            {group === 'material' ? (
              <Text variant="eyebrow">{mark.code}</Text>
            ) : (
              <Text variant="label" className="flex-1">
                {mark.name}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
      {opened && (
        <Sheet title={t('marks.meaning')} onClose={() => setOpened(undefined)}>
          <MarkCard mark={opened} />
        </Sheet>
      )}
    </Screen>
  );
}
