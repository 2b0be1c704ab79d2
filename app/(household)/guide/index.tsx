export { CategoriesScreen as default } from '@/screens/guide';
