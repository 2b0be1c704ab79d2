import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SortRule } from '@/shared/domain/sorting';
import { getStream } from '@/shared/domain/streams';
import { useLanguage } from '@/shared/i18n';
import { Row, RowGroup, Section, streamIcon } from '@/shared/ui';

import { openRule } from './open-rule';

export function RuleRow({ rule }: { rule: SortRule }): ReactElement {
  const { t } = useTranslation('guide');
  const stream = getStream(rule.streamId).label[useLanguage()];
  return (
    <Row
      {...streamIcon(rule.streamId)}
      title={rule.itemName}
      subtitle={rule.state ? `${t(`state.${rule.state}`)} · ${stream}` : stream}
      onPress={() => openRule(rule)}
    />
  );
}

export function RuleList({
  title,
  rules,
}: {
  title: string;
  rules: SortRule[];
}): ReactElement | null {
  if (rules.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {rules.map((rule) => (
          <RuleRow key={`${rule.id} ${rule.state}`} rule={rule} />
        ))}
      </RowGroup>
    </Section>
  );
}
