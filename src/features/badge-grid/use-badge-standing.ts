import { useTranslation } from 'react-i18next';

import { getCategory } from '@/shared/domain/categories';
import { belgianDate } from '@/shared/domain/dates';
import type { ChallengeStatus } from '@/shared/domain/rewards';
import { formatDate, useLanguage } from '@/shared/i18n';

/** When a badge was unlocked, or how to earn it: in brief and in full. */
export function useBadgeStanding(badge: ChallengeStatus): { caption: string; sentence: string } {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  if (badge.unlockedAt) {
    const date = formatDate(belgianDate(new Date(badge.unlockedAt)), 'dayMonthYear', language);
    return { caption: date, sentence: t('badges.unlocked', { date }) };
  }
  const goal = { target: badge.target, category: getCategory(badge.category).label[language] };
  return { caption: t('badges.goal', goal), sentence: t('badges.locked', goal) };
}
