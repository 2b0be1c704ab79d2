import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAssociation, localName } from '@/shared/domain/address';
import type { Coverage } from '@/shared/domain/geo';
import { useLinks } from '@/shared/hooks/use-links';
import { useLanguage } from '@/shared/i18n';
import { useProfile } from '@/shared/stores/profile';
import { Banner, Button, EmptyState, Loading } from '@/shared/ui';

const ICONS = {
  offline: 'wifi-off',
  failed: 'cloud-alert',
  unlisted: 'map-marker-question',
} as const;

interface NoPointsProps {
  gap: Coverage['gap'];
  town: string;
  onRetry: () => void;
}

/** Says why nothing is listed, which is never that there is nothing. Its child is an alternative. */
export function NoPoints({
  gap,
  town,
  onRetry,
  children,
}: PropsWithChildren<NoPointsProps>): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const { openUrl } = useLinks();
  const association = getAssociation(useProfile().associationId);
  if (gap === 'loading') return <Loading label={t('loading')} rows={3} />;

  const reason = {
    icon: ICONS[gap],
    title: t(`${gap}.title`, { town }),
    message: t(`${gap}.message`),
  };
  const action = {
    offline: undefined,
    failed: { label: t('common:retry'), onPress: onRetry },
    unlisted: {
      label: t('askAssociation', { association: localName(association, language) }),
      onPress: () => openUrl(association.website),
    },
  }[gap];

  if (!children) return <EmptyState {...reason}>{action && <Button {...action} />}</EmptyState>;
  return (
    <View className="gap-4">
      <Banner {...reason} action={action} />
      {children}
    </View>
  );
}
