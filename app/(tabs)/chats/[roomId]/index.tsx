export { RoomScreen as default } from '@/screens/chat/pages';
