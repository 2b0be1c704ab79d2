import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClockTime } from '@/shared/domain/dates';
import { Select } from '@/shared/ui';

const MINUTE_STEP = 5;

function twoDigitOptions(count: number, step: number): { value: string; label: string }[] {
  return Array.from({ length: count }, (_, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value };
  });
}

const HOURS = twoDigitOptions(24, 1);
const MINUTES = twoDigitOptions(60 / MINUTE_STEP, MINUTE_STEP);

interface ReminderTimeFieldProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

export function ReminderTimeField({ value, onChange }: ReminderTimeFieldProps): ReactElement {
  const { t } = useTranslation('reminders');
  const hour = value.slice(0, 2);
  const minute = value.slice(3);
  return (
    <View role="group" aria-label={t('time.label')} className="flex-row gap-3">
      <View className="flex-1">
        <Select
          className="grow"
          label={t('time.hour')}
          options={HOURS}
          value={hour}
          onChange={(picked) => onChange(`${picked}:${minute}`)}
        />
      </View>
      <View className="flex-1">
        <Select
          className="grow"
          label={t('time.minute')}
          options={MINUTES}
          value={minute}
          onChange={(picked) => onChange(`${hour}:${picked}`)}
        />
      </View>
    </View>
  );
}
