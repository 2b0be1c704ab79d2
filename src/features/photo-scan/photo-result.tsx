import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { answerPhoto, type Classification } from '@/shared/domain/sorting';
import { getStream, type SortStreamId } from '@/shared/domain/streams';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { Banner, Button, ChoiceRow, RowGroup, streamIcon } from '@/shared/ui';

import { AnswerCard } from '../sort-result';

interface PhotoResultProps {
  classification: Classification;
  onSearch: () => void;
  onDone: () => void;
}

export function PhotoResult({ classification, onSearch, onDone }: PhotoResultProps): ReactElement {
  const { t } = useTranslation('scan');
  const context = useGuideContext();
  const [chosenStreamId, setChosenStreamId] = useState<SortStreamId>();
  const { verdict, options, ...answer } = answerPhoto(classification, context);
  const sure = verdict === 'sure';
  const streamId = sure ? answer.streamId : chosenStreamId;

  return (
    <View className="gap-3">
      {!sure && (
        <>
          <Banner
            tone="warning"
            icon="help-circle-outline"
            title={t('unsure.title')}
            message={t(classification.searchTerm ? 'unsure.withGuess' : 'unsure.message', {
              item: answer.itemName,
              percent: Math.round(answer.confidence * 100),
            })}
          />
          <RowGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option}
                {...streamIcon(option)}
                title={getStream(option).label[context.language]}
                selected={option === chosenStreamId}
                onPress={() => setChosenStreamId(option)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {streamId && (
        <AnswerCard
          {...answer}
          itemName={answer.itemName || t('unsure.unnamed')}
          streamId={streamId}
          source="ai"
        />
      )}
      <Button
        variant="secondary"
        icon="magnify"
        label={t(sure ? 'wrong' : 'searchInstead')}
        onPress={onSearch}
      />
      <Button variant="quiet" label={t('another')} onPress={onDone} />
    </View>
  );
}
