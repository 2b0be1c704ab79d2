import type { ScanRecord } from '@/shared/domain/rewards';
import { findRule } from '@/shared/domain/sorting';
import { useGuideContext } from '@/shared/hooks/use-guide-context';

/** A searched item follows the app's language. A photo keeps the name that the helper gave it. */
export function useRecordName(): (record: ScanRecord) => string {
  const context = useGuideContext();
  return ({ source, itemId, itemName }) => {
    const rule = source === 'search' && itemId ? findRule(itemId, context) : undefined;
    return rule?.itemName ?? itemName;
  };
}
