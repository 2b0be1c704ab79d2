import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUERY_LENGTH, searchGuide } from '@/shared/domain/sorting';
import { useAssociation } from '@/shared/hooks/use-association';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { Banner, Button, EmptyState, Text } from '@/shared/ui';

import { MarkCard } from '../product-marks';
import { GuideAnswer, RuleList } from '../sort-result';
import { GuideBrowser } from './guide-browser';

// Shorter text is the start of a word rather than a search that failed.
const MIN_TELLING_LENGTH = 4;

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('scan');
  const context = useGuideContext();
  const { website } = useAssociation();

  if (query.length > MAX_QUERY_LENGTH) {
    return (
      <Banner
        tone="warning"
        icon="text-long"
        message={t('search.tooLong', { limit: MAX_QUERY_LENGTH })}
      />
    );
  }

  const { verdict, rules, marks } = searchGuide(query, context);
  const [best, ...others] = rules;
  if (verdict === 'sure' && best) {
    return (
      <>
        <GuideAnswer rule={best} />
        <RuleList title={t('search.others')} rules={others} />
      </>
    );
  }
  if (verdict === 'unsure') {
    return (
      <>
        <RuleList title={t('search.didYouMean')} rules={rules} />
        {marks.map((mark) => (
          <MarkCard key={mark.id} mark={mark} />
        ))}
      </>
    );
  }
  if (query.length < MIN_TELLING_LENGTH) return <Text tone="muted">{t('search.keepTyping')}</Text>;
  return (
    <>
      <EmptyState
        icon="magnify-close"
        title={t('search.none.title')}
        message={t('search.none.message')}
      >
        <Button variant="secondary" icon="open-in-new" {...website} />
      </EmptyState>
      <GuideBrowser />
    </>
  );
}
