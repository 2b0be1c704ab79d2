import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import bundledCredits from '@/shared/data/credits.json';
import { useLinks } from '@/shared/hooks/use-links';
import { DROP_POINT_CREDITS } from '@/shared/services/drop-point-source/credits';
import { LinkRow, RowGroup, Section, Text } from '@/shared/ui';

interface Credit {
  credit: string;
  url: string;
  licence?: { name: string; url?: string } | null;
}

const TOPICS = ['calendars', 'sorting', 'dropPoints', 'municipalities'] as const;

const CREDITS: Record<(typeof TOPICS)[number], readonly Credit[]> = {
  ...bundledCredits,
  dropPoints: DROP_POINT_CREDITS,
};

const LICENCE_URLS = new Map(
  Object.values(CREDITS)
    .flat()
    .flatMap(({ licence }) => (licence?.url ? [[licence.name, licence.url]] : [])),
);

export function DataSources(): ReactElement {
  const { t } = useTranslation('settings');
  const { openUrl } = useLinks();
  return (
    <>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`sources.${topic}.title`)}>
          <Text variant="caption" tone="muted">
            {t(`sources.${topic}.text`)}
          </Text>
          <RowGroup>
            {CREDITS[topic].map(({ credit, url, licence }) => (
              <LinkRow
                key={credit}
                title={credit}
                subtitle={
                  topic === 'sorting' ? undefined : (licence?.name ?? t('sources.noLicence'))
                }
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('sources.licences')}>
        <RowGroup>
          {[...LICENCE_URLS].map(([name, url]) => (
            <LinkRow key={name} title={name} onPress={() => openUrl(url)} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
