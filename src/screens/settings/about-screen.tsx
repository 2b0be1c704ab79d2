import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { Banner, Logo, Row, RowGroup, Screen, ScreenHeader, Section } from '@/shared/ui';

import { DataSources } from './data-sources';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const host = useServices().sortClassifier?.host;
  return (
    <Screen>
      <ScreenHeader
        withBack
        title="Sortenda"
        subtitle={t('about.version', { version: Constants.expoConfig?.version })}
        trailing={<Logo size={60} />}
      />
      <Banner icon="information-outline" message={t('common:disclaimer')} />
      <Section title={t('privacy.title')}>
        <RowGroup>
          <Row
            icon="home-outline"
            title={t('privacy.address')}
            subtitle={t('privacy.addressText')}
          />
          {host && (
            <Row
              icon="camera-outline"
              title={t('privacy.photo')}
              subtitle={t('privacy.photoText', { host })}
            />
          )}
          <Row
            icon="crosshairs-gps"
            title={t('privacy.position')}
            subtitle={t('privacy.positionText')}
          />
          <Row icon="lock-outline" title={t('privacy.rest')} subtitle={t('privacy.restText')} />
        </RowGroup>
      </Section>
      <DataSources />
    </Screen>
  );
}
