import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getAssociation, localName, municipalitiesWithPostcode } from '@/shared/domain/address';
import { useLanguage } from '@/shared/i18n';
import { colours } from '@/shared/theme';
import { Button, Row, RowGroup, Select, type StepProgress, StepScreen } from '@/shared/ui';

import type { AddressForm } from './use-address-form';

interface MunicipalityStepProps {
  form: AddressForm;
  progress: StepProgress;
  onDone: () => void;
}

export function MunicipalityStep({ form, progress, onDone }: MunicipalityStepProps): ReactElement {
  const { t } = useTranslation(['address', 'common']);
  const language = useLanguage();
  const { field } = useController({ control: form.control, name: 'municipalityId' });
  const { postcode, associationId } = form.placeFor(field.value);
  const options = municipalitiesWithPostcode(postcode).map((municipality) => ({
    value: municipality.id,
    label: localName(municipality, language),
  }));

  return (
    <StepScreen
      progress={progress}
      title={t('municipality.title')}
      subtitle={t('municipality.subtitle', { postcode, count: options.length })}
      footer={<Button label={t('common:continue')} onPress={onDone} />}
    >
      <Select
        label={t('municipality.label')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <RowGroup>
        <Row
          icon="dump-truck"
          iconColour={colours.accent}
          title={localName(getAssociation(associationId), language)}
          subtitle={t('municipality.association')}
        />
      </RowGroup>
    </StepScreen>
  );
}
