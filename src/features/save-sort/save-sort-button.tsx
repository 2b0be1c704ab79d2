import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_RECORDS, type SortedItem } from '@/shared/domain/rewards';
import { LOCALES, useLanguage } from '@/shared/i18n';
import { Banner, Button } from '@/shared/ui';

import { Celebration } from '../celebration';
import { Earnings } from './earnings';
import { useSaveSort } from './use-save-sort';

/** Saves once per mount: give it a new `key` for each answer. */
export function SaveSortButton(item: SortedItem): ReactElement {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  const { outcome, save } = useSaveSort(item);
  const [celebrated, setCelebrated] = useState(false);

  if (outcome?.status === 'saved') {
    return (
      <View>
        <Earnings saved={outcome} />
        {outcome.milestone && !celebrated && (
          <Celebration milestone={outcome.milestone} onClose={() => setCelebrated(true)} />
        )}
      </View>
    );
  }

  const openHistory = { label: t('history.title'), onPress: () => router.navigate('/history') };
  return (
    <View className="gap-3">
      {outcome && (
        <Banner
          icon="alert-circle"
          tone="warning"
          title={t('save.refused')}
          message={t(`save.${outcome.status}`, {
            limit: MAX_RECORDS.toLocaleString(LOCALES[language]),
          })}
          action={outcome.status === 'full' ? openHistory : undefined}
        />
      )}
      <Button icon="check" label={t('save.action')} onPress={() => void save()} />
    </View>
  );
}
