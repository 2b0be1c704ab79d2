import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageSwitch } from '@/features/language-switch';
import { colours } from '@/shared/theme';
import { Banner, Button, Logo, Row, RowGroup, Screen, Text } from '@/shared/ui';

const PROMISES = [
  { name: 'calendar', icon: 'calendar-check' },
  { name: 'scan', icon: 'line-scan' },
  { name: 'badges', icon: 'medal' },
] as const;

export function WelcomeStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <Screen>
      <LanguageSwitch />
      <View className="items-center gap-1 py-6">
        <Logo size={96} />
        <Text variant="display" role="heading" className="mt-4">
          Sortenda
        </Text>
        <Text tone="muted" className="text-center">
          {t('welcome.tagline')}
        </Text>
      </View>
      <RowGroup>
        {PROMISES.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            iconColour={colours.accent}
            title={t(`welcome.${name}.title`)}
            subtitle={t(`welcome.${name}.text`)}
          />
        ))}
      </RowGroup>
      <Banner icon="information-outline" message={t('common:disclaimer')} />
      {/* Not a footer: on a small screen too, the way in leads past the disclaimer. */}
      <Button label={t('welcome.start')} onPress={onDone} className="mt-auto" />
    </Screen>
  );
}
