import { onDemand } from '../onDemand';

export const BlockedPeopleScreen = onDemand('BlockedPeopleScreen');
export const NewChatScreen = onDemand('NewChatScreen');
export const RoomList = onDemand('RoomList');
export const RoomScreen = onDemand('RoomScreen');
