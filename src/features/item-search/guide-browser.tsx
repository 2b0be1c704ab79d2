import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/shared/ui';

export function GuideBrowser(): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <RowGroup>
      <Row
        icon="shape-outline"
        title={t('categories.title')}
        subtitle={t('categories.subtitle')}
        onPress={() => router.navigate('/guide')}
      />
      <Row
        icon="recycle-variant"
        title={t('marks.title')}
        subtitle={t('marks.subtitle')}
        onPress={() => router.navigate('/marks')}
      />
    </RowGroup>
  );
}
