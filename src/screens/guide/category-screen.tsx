import { FlashList } from '@shopify/flash-list';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleRow } from '@/features/sort-result';
import { CATEGORY_IDS, getCategory } from '@/shared/domain/categories';
import { rulesInCategory } from '@/shared/domain/sorting';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { ScreenFrame, ScreenHeader, useContentPadding } from '@/shared/ui';

export function CategoryScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const context = useGuideContext();
  const padding = useContentPadding();
  const params = useLocalSearchParams();
  const category = CATEGORY_IDS.find((id) => id === params.category);
  if (!category) return <Redirect href="/guide" />;

  const rules = rulesInCategory(category, context);
  return (
    <ScreenFrame>
      <FlashList
        data={rules}
        keyExtractor={(rule) => rule.id}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View className="pb-3">
            <ScreenHeader
              withBack
              title={getCategory(category).label[context.language]}
              subtitle={t('itemCount', { items: rules.length })}
            />
          </View>
        }
        renderItem={({ item }) => (
          <View className="mt-2 overflow-hidden rounded-control border border-line bg-card">
            <RuleRow rule={item} />
          </View>
        )}
      />
    </ScreenFrame>
  );
}
