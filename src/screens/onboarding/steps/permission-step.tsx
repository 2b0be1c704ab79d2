import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClockTime } from '@/shared/domain/dates';
import { useServices } from '@/shared/services';
import { Button, Card, Logo, type StepProgress, StepScreen, Text } from '@/shared/ui';

interface PermissionStepProps {
  progress: StepProgress;
  reminderTime: ClockTime;
  onDone: () => void;
}

export function PermissionStep({
  progress,
  reminderTime,
  onDone,
}: PermissionStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { reminderScheduler } = useServices();
  const [asking, startAsking] = useTransition();

  async function askPermission(): Promise<void> {
    // Whatever the outcome, the calendar says whether reminders are on.
    await Promise.allSettled([reminderScheduler.requestPermission()]);
    onDone();
  }

  return (
    <StepScreen
      progress={progress}
      title={t('permission.title')}
      subtitle={t('permission.subtitle')}
      footer={
        <>
          <Button
            icon="bell-ring-outline"
            label={t('permission.allow')}
            busy={asking}
            onPress={() => startAsking(askPermission)}
          />
          <Button
            variant="quiet"
            label={t('permission.decline')}
            disabled={asking}
            onPress={onDone}
          />
        </>
      }
    >
      <Card className="mt-6 flex-row items-center gap-3">
        <Logo size={44} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="label">{t('permission.exampleTitle')}</Text>
            <Text variant="caption" tone="muted">
              {reminderTime}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {t('permission.exampleText')}
          </Text>
        </View>
      </Card>
    </StepScreen>
  );
}
