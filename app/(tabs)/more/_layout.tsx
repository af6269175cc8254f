export { MoreLayout as default } from '@/screens/account/MoreLayout';

export const unstable_settings = { anchor: 'index' };
