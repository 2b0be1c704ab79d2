import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ChallengeStatus } from '@/shared/domain/rewards';
import { useLanguage } from '@/shared/i18n';
import { Banner, Icon, RowGroup, Text, TextButton } from '@/shared/ui';

import { ChallengeProgress } from './challenge-progress';
import { openGuide } from './open-guide';

const SHOWN_AT_FIRST = 2;

function ChallengeRow({ challenge }: { challenge: ChallengeStatus }): ReactElement {
  const language = useLanguage();
  return (
    <Pressable
      role="button"
      onPress={() => openGuide(challenge.category)}
      className="flex-row items-center gap-2 py-3 pl-4 pr-3 active:bg-raised"
    >
      <View className="flex-1 gap-2">
        <ChallengeProgress challenge={challenge} />
        <Text variant="caption" tone="muted">
          {challenge.tip[language]}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}

export function ChallengeList({ challenges }: { challenges: ChallengeStatus[] }): ReactElement {
  const { t } = useTranslation('rewards');
  const [expanded, setExpanded] = useState(false);

  if (challenges.length === 0) return <Banner icon="trophy" message={t('challenges.allDone')} />;
  return (
    <View>
      <RowGroup>
        {(expanded ? challenges : challenges.slice(0, SHOWN_AT_FIRST)).map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </RowGroup>
      {challenges.length > SHOWN_AT_FIRST && (
        <TextButton
          label={
            expanded
              ? t('challenges.showFewer')
              : t('challenges.showAll', { total: challenges.length })
          }
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </View>
  );
}
