import type { ReactElement } from 'react';

import type { Home } from '@/shared/domain/address';
import type { StepProgress } from '@/shared/ui';

import { MunicipalityStep } from './municipality-step';
import type { AddressFormValues } from './schema';
import { StreetStep } from './street-step';
import { TypedStep } from './typed-step';
import type { AddressForm } from './use-address-form';

export const ADDRESS_STEPS = ['postcode', 'municipality', 'street', 'houseNumber'] as const;

type AddressStepName = (typeof ADDRESS_STEPS)[number];

interface AddressStepProps {
  form: AddressForm;
  step: AddressStepName;
  progress: StepProgress;
  goTo: (step: AddressStepName) => void;
  submitLabel?: string;
  onDone: (home: Home) => void;
}

export function AddressStep({
  form,
  step,
  progress,
  goTo,
  submitLabel,
  onDone,
}: AddressStepProps): ReactElement {
  function proposeMunicipality(): void {
    form.confirmPostcode();
    goTo('municipality');
  }

  function finish({ municipalityId, street, houseNumber }: AddressFormValues): void {
    const place = form.placeFor(municipalityId);
    onDone(
      street
        ? {
            ...place,
            streetId: street.id,
            streetName: street.name,
            areaId: street.areaId,
            houseNumber,
          }
        : place,
    );
  }

  const shared = { form, progress };
  switch (step) {
    case 'postcode':
      return <TypedStep {...shared} name={step} onDone={proposeMunicipality} />;
    case 'municipality':
      return <MunicipalityStep {...shared} onDone={() => goTo('street')} />;
    case 'street':
      return <StreetStep {...shared} onDone={() => goTo('houseNumber')} onSkip={onDone} />;
    case 'houseNumber':
      return (
        <TypedStep
          {...shared}
          name={step}
          submitLabel={submitLabel}
          onDone={() => void form.handleSubmit(finish)()}
        />
      );
  }
}
