import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { colours, MAX_TEXT_SCALE } from '@/shared/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, error, ...input }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const calmBorder = focused ? 'border-accent' : 'border-outline';

  return (
    <View className="gap-2">
      <Text variant="eyebrow" tone="muted" aria-hidden>
        {label}
      </Text>
      <View
        className={`flex-row items-center gap-2 rounded-control border bg-card pl-4 pr-1 ${error ? 'border-danger' : calmBorder}`}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colours.muted}
          selectionColor={colours.accent}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="min-h-[52px] min-w-0 flex-1 py-2 font-regular text-[1rem] text-ink outline-none"
          {...input}
        />
        {input.value !== '' && (
          <Pressable
            role="button"
            aria-label={t('clear')}
            onPress={() => input.onChangeText('')}
            className="h-11 w-11 items-center justify-center active:opacity-70"
          >
            <Icon name="close-circle" />
          </Pressable>
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
