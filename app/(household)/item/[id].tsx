export { ItemScreen as default } from '@/screens/guide';
