export { TabLayout as default } from '@/widgets/tab-bar';
