import associations from '@/shared/data/associations.json';

import type { LocallyNamed } from './local-name';

export type Region = 'flanders' | 'wallonia' | 'brussels';

export interface Association extends LocallyNamed {
  id: string;
  region: Region;
  website: string;
}

export const ASSOCIATIONS = associations as readonly Association[];

export function getAssociation(id: string): Association {
  const association = ASSOCIATIONS.find((candidate) => candidate.id === id);
  if (!association) throw new Error(`Unknown association: ${id}`);
  return association;
}
