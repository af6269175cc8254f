export { NewChatScreen as default } from '@/screens/chat/pages';
