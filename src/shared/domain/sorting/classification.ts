import type { SortStreamId } from '../streams';

/** What the photo helper says, before local rules are applied. */
export interface Classification {
  itemName: string;
  /** A generic English name for the guide's search; empty when the photo shows no item. */
  searchTerm: string;
  streamId: SortStreamId;
  /** From 0 to 1. */
  confidence: number;
  alternatives: SortStreamId[];
}
