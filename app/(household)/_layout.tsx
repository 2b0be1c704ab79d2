export { HouseholdStack as default } from '@/root/root-stack';

export const unstable_settings = { anchor: '(tabs)' };
