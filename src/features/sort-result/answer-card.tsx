import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SortedItem } from '@/shared/domain/rewards';
import type { ItemState, SortRule } from '@/shared/domain/sorting';
import { getStream } from '@/shared/domain/streams';
import { useAssociation } from '@/shared/hooks/use-association';
import { useLanguage } from '@/shared/i18n';
import { Banner, HeroCard, Text, useAnnouncement } from '@/shared/ui';

import { SaveSortButton } from '../save-sort';
import { OutcomeChoice } from './outcome-choice';
import { RuleOrigin } from './rule-origin';
import { StreamHeading } from './stream-heading';
import { WhereToBring } from './where-to-bring';

interface AnswerCardProps extends Omit<SortedItem, 'itemId' | 'category'> {
  /** Without one, the stream is only the photo helper's suggestion. */
  rule?: SortRule;
}

/** Give it a new `key` for each answer, as each can be saved once. */
export function AnswerCard({ rule, ...item }: AnswerCardProps): ReactElement {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  const { website } = useAssociation();
  const [chosenState, setChosenState] = useState<ItemState>();
  const outcomes = rule ? [rule, ...rule.otherOutcomes] : [];
  const outcome = outcomes.find(({ state }) => state === chosenState) ?? rule;
  const stream = getStream((outcome ?? item).streamId);
  const condition = outcome?.state && t(`state.${outcome.state}`);
  const title = condition ? `${item.itemName} · ${condition.toLowerCase()}` : item.itemName;
  useAnnouncement(`${title}: ${stream.label[language]}`);

  return (
    <View className="gap-3">
      <HeroCard colour={stream.colour}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {item.source === 'ai' && (
            <Text variant="caption" tone="muted">
              {t('confidence', { percent: Math.round(item.confidence * 100) })}
            </Text>
          )}
        </View>
        <StreamHeading streamId={stream.id} />
        <Text>{outcome?.note ?? t('suggestionOnly')}</Text>
        <View className="gap-2">
          {outcome && <RuleOrigin scope={outcome.scope} />}
          <WhereToBring streamId={stream.id} />
        </View>
      </HeroCard>
      {outcome && outcomes.length > 1 && (
        <OutcomeChoice
          outcomes={outcomes}
          shown={outcome}
          onChoose={({ state }) => setChosenState(state)}
        />
      )}
      {(outcome?.checkLocally ?? true) && (
        <Banner icon="help-circle-outline" message={t('checkLocally')} action={website} />
      )}
      <SaveSortButton
        {...item}
        streamId={(outcome ?? item).streamId}
        itemId={rule?.id}
        category={rule?.category}
      />
    </View>
  );
}
