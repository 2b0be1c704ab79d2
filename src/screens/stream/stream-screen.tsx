import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleChips, RuleList, StreamHeading, WhereToBring } from '@/features/sort-result';
import { streamContents } from '@/shared/domain/sorting';
import { getStream, STREAM_IDS } from '@/shared/domain/streams';
import { useAssociation } from '@/shared/hooks/use-association';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { BackButton, Banner, HeroCard, Screen } from '@/shared/ui';

export function StreamScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const context = useGuideContext();
  const { name, website } = useAssociation();
  const params = useLocalSearchParams();
  const streamId = STREAM_IDS.find((id) => id === params.id);
  if (!streamId) return <Redirect href="/" />;

  const { goesIn, staysOut } = streamContents(streamId, context);
  return (
    <Screen>
      <BackButton />
      <HeroCard colour={getStream(streamId).colour}>
        <StreamHeading streamId={streamId} />
        <WhereToBring streamId={streamId} />
      </HeroCard>
      <RuleChips ticked title={t('goesIn')} rules={goesIn} />
      <RuleList title={t('staysOut')} rules={staysOut} />
      <Banner icon="information-outline" message={t('fullRules', { name })} action={website} />
    </Screen>
  );
}
