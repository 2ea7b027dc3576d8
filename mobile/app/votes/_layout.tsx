export { AreaNavigator as default } from '@/components/layout/AreaNavigator';
