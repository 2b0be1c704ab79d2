export { BadgesScreen as default } from '@/screens/badges';
