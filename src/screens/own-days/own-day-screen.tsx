import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnDayFields, useOwnDayForm } from '@/features/own-day-form';
import type { OwnDay } from '@/shared/domain/schedule';
import { putOwnDay, removeOwnDay, saveRhythm, useOwnDaysStore } from '@/shared/stores/own-days';
import { useProfile } from '@/shared/stores/profile';
import { Button, Screen, ScreenHeader, showToast, useGoBack } from '@/shared/ui';

export function OwnDayScreen(): ReactElement {
  const { t } = useTranslation(['ownDays', 'common']);
  const goBack = useGoBack();
  const profile = useProfile();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once, so that a removed day's screen does not change while it slides away.
  const [edited] = useState(() => useOwnDaysStore.getState().ownDays.find((day) => day.id === id));
  const { control, handleSubmit, formState } = useOwnDayForm(edited);

  const save = handleSubmit((rhythm) => {
    saveRhythm(rhythm, profile, edited?.id);
    goBack();
  });

  function remove(ownDay: OwnDay): void {
    removeOwnDay(ownDay.id);
    showToast({
      message: t('removed'),
      action: { label: t('undo'), onPress: () => putOwnDay(ownDay) },
    });
    goBack();
  }

  const saving = formState.isSubmitting || formState.isSubmitSuccessful;
  return (
    <Screen>
      <ScreenHeader withBack title={t(edited ? 'edit' : 'add')} />
      <OwnDayFields control={control} />
      <Button label={t('common:save')} busy={saving} onPress={() => void save()} />
      {edited && (
        <Button
          variant="secondary"
          icon="trash-can-outline"
          label={t('remove')}
          onPress={() => remove(edited)}
        />
      )}
    </Screen>
  );
}
