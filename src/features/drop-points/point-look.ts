import type { DropPointType } from '@/shared/domain/geo';
import type { Language } from '@/shared/domain/text';
import { streamIcon } from '@/shared/ui';

export const POINT_LOOKS: Record<DropPointType, ReturnType<typeof streamIcon>> = {
  park: streamIcon('park'),
  textile: streamIcon('textile'),
  glass: streamIcon('glass'),
  collection: { ...streamIcon('batteries'), icon: 'storefront' },
};

export function formatKm(km: number, language: Language): string {
  const digits = km.toFixed(1);
  return `${language === 'en' ? digits : digits.replace('.', ',')} km`;
}
