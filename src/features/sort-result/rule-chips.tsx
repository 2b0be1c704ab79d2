import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SortRule } from '@/shared/domain/sorting';
import { Chip, Section } from '@/shared/ui';

import { openRule } from './open-rule';

interface RuleChipsProps {
  title: string;
  rules: SortRule[];
  /** Ticks each item as allowed, which holds only in the state that is then named with it. */
  ticked?: boolean;
}

export function RuleChips({ title, rules, ticked = false }: RuleChipsProps): ReactElement | null {
  const { t } = useTranslation('guide');
  if (rules.length === 0) return null;
  const labelOf = ({ itemName, state }: SortRule): string =>
    ticked && state ? `${itemName} · ${t(`state.${state}`).toLowerCase()}` : itemName;

  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2">
        {rules.map((rule) => (
          <Chip
            key={labelOf(rule)}
            icon={ticked ? 'check' : undefined}
            label={labelOf(rule)}
            onPress={() => openRule(rule)}
          />
        ))}
      </View>
    </Section>
  );
}
