import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Celebration } from '@/features/celebration';
import { RecordList, useHistory, useUndoableDelete } from '@/features/sort-history';
import type { Milestone } from '@/shared/domain/rewards';
import { Banner, Button, EmptyState, Loading, ScreenFrame, ScreenHeader } from '@/shared/ui';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  const { status, records, retry } = useHistory();
  const [milestone, setMilestone] = useState<Milestone>();
  const deleteWithUndo = useUndoableDelete(setMilestone);
  const isEmpty = records.length === 0;

  const header = (
    <View className="gap-5">
      <ScreenHeader
        withBack
        title={t('history.title')}
        subtitle={isEmpty ? undefined : t('history.hint')}
      />
      {status === 'loading' && <Loading label={t('history.loading')} rows={4} />}
      {status === 'incomplete' && (
        <Banner
          icon="alert-circle"
          tone="warning"
          message={t('history.incomplete')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {status === 'complete' && isEmpty && (
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button label={t('sortSomething')} onPress={() => router.dismissTo('/scan')} />
        </EmptyState>
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <RecordList records={records} header={header} onDelete={deleteWithUndo} />
      {milestone && <Celebration milestone={milestone} onClose={() => setMilestone(undefined)} />}
    </ScreenFrame>
  );
}
