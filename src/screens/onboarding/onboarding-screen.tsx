import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ADDRESS_STEPS, AddressStep, useAddressForm } from '@/features/address-form';
import { ReminderTimeField } from '@/features/reminder-time';
import type { Home } from '@/shared/domain/address';
import { DEFAULT_REMINDER_TIME } from '@/shared/domain/profile';
import { useLanguage } from '@/shared/i18n';
import { createProfile } from '@/shared/stores/profile';
import { Button, StepScreen, useSteps } from '@/shared/ui';

import { PermissionStep } from './steps/permission-step';
import { WelcomeStep } from './steps/welcome-step';

const STEPS = ['welcome', ...ADDRESS_STEPS, 'reminderTime', 'permission'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const language = useLanguage();
  const { current, goTo, ...progress } = useSteps(STEPS);
  const form = useAddressForm();
  const [home, setHome] = useState<Home>();
  const [reminderTime, setReminderTime] = useState(DEFAULT_REMINDER_TIME);

  function keepHome(entered: Home): void {
    setHome(entered);
    goTo('reminderTime');
  }

  function finish(): void {
    if (home) createProfile(home, { reminderTime, language });
  }

  switch (current) {
    case 'welcome':
      return <WelcomeStep onDone={() => goTo('postcode')} />;
    case 'reminderTime':
      return (
        <StepScreen
          progress={progress}
          title={t('reminderTime.title')}
          subtitle={t('reminderTime.subtitle')}
          footer={<Button label={t('common:continue')} onPress={() => goTo('permission')} />}
        >
          <ReminderTimeField value={reminderTime} onChange={setReminderTime} />
        </StepScreen>
      );
    case 'permission':
      return <PermissionStep progress={progress} reminderTime={reminderTime} onDone={finish} />;
    default:
      return (
        <AddressStep form={form} step={current} progress={progress} goTo={goTo} onDone={keepHome} />
      );
  }
}
