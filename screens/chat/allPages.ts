export { BlockedPeopleScreen } from './BlockedPeopleScreen';
export { RoomList } from './list/RoomList';
export { NewChatScreen } from './NewChatScreen';
export { RoomScreen } from './RoomScreen';
