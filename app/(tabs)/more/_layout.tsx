export { PlainStack as default } from '@/components/SplitStack';

export const unstable_settings = { anchor: 'index' };
