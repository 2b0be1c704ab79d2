export { AddressScreen as default } from '@/screens/settings';
