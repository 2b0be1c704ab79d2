import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shiftDate } from '@/shared/domain/dates';
import { OWN_DAY_STREAM_IDS, type Rhythm, WEEK_INTERVALS } from '@/shared/domain/schedule';
import { getStream } from '@/shared/domain/streams';
import { useToday } from '@/shared/hooks/use-today';
import { capitalise, formatDate, useLanguage } from '@/shared/i18n';
import { Banner, ChoiceRow, RowGroup, Section, Select, streamIcon } from '@/shared/ui';

const DAYS_TO_CHOOSE_FROM = 90;

export function OwnDayFields({ control }: { control: Control<Rhythm> }): ReactElement {
  const { t } = useTranslation('ownDays');
  const language = useLanguage();
  const today = useToday();
  const stream = useController({ control, name: 'streamId' });
  const interval = useController({ control, name: 'everyWeeks' });
  const firstDate = useController({ control, name: 'firstDate' });

  const dates = Array.from({ length: DAYS_TO_CHOOSE_FROM }, (_, days) => {
    const value = shiftDate(today, days);
    return { value, label: capitalise(formatDate(value, 'weekdayDayMonth', language)) };
  });

  return (
    <>
      <Section title={t('stream')}>
        <View role="radiogroup" aria-label={t('stream')}>
          <RowGroup>
            {OWN_DAY_STREAM_IDS.map((streamId) => (
              <ChoiceRow
                key={streamId}
                {...streamIcon(streamId)}
                title={getStream(streamId).label[language]}
                selected={stream.field.value === streamId}
                onPress={() => stream.field.onChange(streamId)}
              />
            ))}
          </RowGroup>
        </View>
        {stream.fieldState.invalid && (
          <Banner tone="danger" icon="alert-circle" message={t('streamMissing')} />
        )}
      </Section>
      <Section title={t('rhythm')}>
        <View role="radiogroup" aria-label={t('rhythm')}>
          <RowGroup>
            {WEEK_INTERVALS.map((weeks) => (
              <ChoiceRow
                key={weeks}
                title={t(`every${weeks}`)}
                selected={interval.field.value === weeks}
                onPress={() => interval.field.onChange(weeks)}
              />
            ))}
          </RowGroup>
        </View>
        <Select
          label={t('firstDate')}
          options={[{ value: '', label: t('chooseDate') }, ...dates]}
          value={firstDate.field.value}
          onChange={firstDate.field.onChange}
        />
        {firstDate.fieldState.invalid && (
          <Banner tone="danger" icon="alert-circle" message={t('dateMissing')} />
        )}
      </Section>
    </>
  );
}
