import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { commonRules, findRule, type SortRule } from '@/shared/domain/sorting';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { useScanStore } from '@/shared/stores/scan';
import { Chip, Section } from '@/shared/ui';

import { openRule } from '../sort-result';

function RuleChips({ title, rules }: { title: string; rules: SortRule[] }): ReactElement {
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2">
        {rules.map((rule) => (
          <Chip key={rule.id} label={rule.itemName} onPress={() => openRule(rule)} />
        ))}
      </View>
    </Section>
  );
}

export function ItemShortcuts(): ReactElement {
  const { t } = useTranslation('scan');
  const context = useGuideContext();
  const recent = useScanStore((state) => state.recentItemIds).flatMap(
    (id) => findRule(id, context) ?? [],
  );
  return (
    <>
      {recent.length > 0 && <RuleChips title={t('recent')} rules={recent} />}
      <RuleChips title={t('common')} rules={commonRules(context)} />
    </>
  );
}
