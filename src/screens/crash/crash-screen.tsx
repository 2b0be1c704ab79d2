import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '@/shared/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title="Sortenda" />
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
