export { OwnDayScreen as default } from '@/screens/own-days';
