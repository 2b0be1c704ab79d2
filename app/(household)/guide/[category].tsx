export { CategoryScreen as default } from '@/screens/guide';
