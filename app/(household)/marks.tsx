export { MarksScreen as default } from '@/screens/guide';
