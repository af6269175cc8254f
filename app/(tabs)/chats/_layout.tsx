export { ChatsLayout as default } from '@/screens/chat/ChatsLayout';

export const unstable_settings = { anchor: 'index' };
