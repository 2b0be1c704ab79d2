export { OwnDaysScreen as default } from '@/screens/own-days';
