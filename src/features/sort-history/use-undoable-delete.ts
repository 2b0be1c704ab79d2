import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Milestone } from '@/shared/domain/rewards';
import { deleteRecord, type UndoableDeletion, undoDeletion } from '@/shared/stores/rewards';
import { showToast } from '@/shared/ui';

import { useRecordName } from './use-record-name';

/** There is one toast, so each undo brings back the offer for the deletion before it. */
export function useUndoableDelete(
  onMilestone: (milestone?: Milestone) => void,
): (id: string) => void {
  const { t } = useTranslation('rewards');
  const nameOf = useRecordName();
  const deletions = useRef<UndoableDeletion[]>([]);

  function offerUndo(): void {
    const latest = deletions.current.at(-1);
    if (!latest) return;
    showToast({
      message: t('history.deleted', { itemName: nameOf(latest.record) }),
      action: {
        label: t('history.undo'),
        onPress: () => {
          deletions.current = deletions.current.filter((deletion) => deletion !== latest);
          onMilestone(undoDeletion(latest, new Date()));
          offerUndo();
        },
      },
    });
  }

  return (id) => {
    const deletion = deleteRecord(id);
    if (!deletion) return;
    deletions.current.push(deletion);
    offerUndo();
  };
}
