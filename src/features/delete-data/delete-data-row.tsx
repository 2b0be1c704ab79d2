import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { eraseStorage } from '@/shared/stores/storage';
import { colours } from '@/shared/theme';
import { ConfirmDialog, Row, showToast } from '@/shared/ui';
import { eraseCalendar } from '@/shared/upkeep';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const services = useServices();
  const [confirming, setConfirming] = useState(false);

  function deleteAll(): void {
    setConfirming(false);
    services.photoSource.sweep();
    eraseStorage()
      .then(() => eraseCalendar(services))
      .catch(() =>
        showToast({
          message: t('delete.failed'),
          failed: true,
          action: { label: t('common:retry'), onPress: deleteAll },
        }),
      );
  }

  return (
    <>
      <Row
        icon="trash-can-outline"
        iconColour={colours.danger}
        tone="danger"
        title={t('delete.row')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          destructive
          icon="trash-can-outline"
          title={t('delete.title')}
          message={t('delete.message')}
          confirm={{ label: t('delete.confirm'), onPress: deleteAll }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
