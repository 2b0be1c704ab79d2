import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '@/shared/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  // Retrying alone would reopen the link that started the app, which may be what fails.
  function startOver(): void {
    router.replace('/');
    void retry();
  }

  return (
    <Screen>
      <ScreenHeader title="Sortenda" />
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={startOver} />
      </EmptyState>
    </Screen>
  );
}
