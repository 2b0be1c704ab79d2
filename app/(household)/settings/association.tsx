export { AssociationScreen as default } from '@/screens/settings';
