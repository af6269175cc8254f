export { NewChatScreen as default } from '@/screens/chat/NewChatScreen';
