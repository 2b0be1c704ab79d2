import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { commonRules, findRule } from '@/shared/domain/sorting';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { useScanStore } from '@/shared/stores/scan';

import { RuleChips } from '../sort-result';
import { GuideBrowser } from './guide-browser';

export function ItemShortcuts(): ReactElement {
  const { t } = useTranslation('scan');
  const context = useGuideContext();
  const recentIds = useScanStore((state) => state.recentItemIds);
  return (
    <>
      <RuleChips
        title={t('recent')}
        rules={recentIds.flatMap((id) => findRule(id, context) ?? [])}
      />
      <RuleChips title={t('common')} rules={commonRules(context)} />
      <GuideBrowser />
    </>
  );
}
