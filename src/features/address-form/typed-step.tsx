import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { AddressInputProblem } from '@/shared/domain/address';
import { Button, type StepProgress, StepScreen, TextField } from '@/shared/ui';

import { addressFormSchema } from './schema';
import type { AddressForm } from './use-address-form';

const KEYBOARDS = {
  postcode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  houseNumber: { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'characters' },
} satisfies Record<string, TextInputProps>;

const MAX_LENGTH = 60;

// Half a postcode is no mistake while the other half is being typed.
const PAUSE_BEFORE_ERROR_MS = 800;

interface TypedStepProps {
  name: keyof typeof KEYBOARDS;
  form: AddressForm;
  progress: StepProgress;
  submitLabel?: string;
  onDone: () => void;
}

export function TypedStep({
  name,
  form,
  progress,
  submitLabel,
  onDone,
}: TypedStepProps): ReactElement {
  const { t } = useTranslation(['address', 'common']);
  const { field, fieldState } = useController({ control: form.control, name });
  const [settledValue, { flush }] = useDebounce(field.value, PAUSE_BEFORE_ERROR_MS);
  const valid = addressFormSchema.shape[name].safeParse(field.value).success;
  const problem = fieldState.error?.message as AddressInputProblem | undefined;

  return (
    <StepScreen
      progress={progress}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.subtitle`)}
      footer={
        <Button label={submitLabel ?? t('common:continue')} disabled={!valid} onPress={onDone} />
      }
    >
      <TextField
        {...KEYBOARDS[name]}
        autoFocus
        label={t(`${name}.label`)}
        placeholder={t(`${name}.placeholder`)}
        maxLength={MAX_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={valid ? onDone : flush}
        error={problem && settledValue === field.value ? t(`problem.${problem}`) : undefined}
      />
    </StepScreen>
  );
}
