import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ADDRESS_STEPS, AddressStep, useAddressForm } from '@/features/address-form';
import { hasStreet, type Home, isSamePlace } from '@/shared/domain/address';
import { moveHome, useProfile } from '@/shared/stores/profile';
import { useGoBack, useSteps } from '@/shared/ui';

export function AddressScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const profile = useProfile();
  const form = useAddressForm(profile);
  const { current, goTo, ...progress } = useSteps(ADDRESS_STEPS);

  function save(home: Home): void {
    // Skipping the street without moving must not cost the household its calendar.
    if (hasStreet(home) || !isSamePlace(home, profile)) moveHome(home);
    goBack();
  }

  return (
    <AddressStep
      form={form}
      step={current}
      progress={progress}
      goTo={goTo}
      submitLabel={t('save')}
      onDone={save}
    />
  );
}
