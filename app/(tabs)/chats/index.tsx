export { ChatsScreen as default } from '@/screens/chat/ChatsScreen';
