import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  houseNumberOnLine,
  type Place,
  splitStreetLine,
  type Street,
} from '@/shared/domain/address';
import { MAX_STREET_QUERY_LENGTH } from '@/shared/services/schedule-source';
import { Button, type StepProgress, StepScreen, TextField } from '@/shared/ui';

import { StreetSuggestions } from './street-suggestions';
import type { AddressForm } from './use-address-form';

interface StreetStepProps {
  form: AddressForm;
  progress: StepProgress;
  onDone: () => void;
  onSkip: (place: Place) => void;
}

export function StreetStep({ form, progress, onDone, onSkip }: StreetStepProps): ReactElement {
  const { t } = useTranslation('address');
  const { field } = useController({ control: form.control, name: 'streetQuery' });
  const place = form.placeFor(form.getValues('municipalityId'));

  function pick(street: Street): void {
    const houseNumber = houseNumberOnLine(field.value, street.name);
    if (street.name !== form.getValues('street')?.name) form.setValue('houseNumber', '');
    form.setValue('street', street);
    form.setValue('streetQuery', street.name);
    if (houseNumber) form.setValue('houseNumber', houseNumber, { shouldValidate: true });
    onDone();
  }

  return (
    <StepScreen
      progress={progress}
      title={t('street.title')}
      subtitle={t('street.subtitle')}
      footer={<Button variant="quiet" label={t('street.skip')} onPress={() => onSkip(place)} />}
    >
      <TextField
        autoFocus
        icon="magnify"
        autoCapitalize="words"
        label={t('street.label')}
        maxLength={MAX_STREET_QUERY_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
      />
      <StreetSuggestions place={place} typed={splitStreetLine(field.value).street} onPick={pick} />
    </StepScreen>
  );
}
