import { lazy } from 'react';

// They load on demand and as one, so that a list that has opened can open its rooms without a network.
const onDemand = (name: keyof typeof import('./allPages')) =>
  lazy(async () => ({ default: (await import('./allPages'))[name] }));

export const BlockedPeopleScreen = onDemand('BlockedPeopleScreen');
export const NewChatScreen = onDemand('NewChatScreen');
export const RoomList = onDemand('RoomList');
export const RoomScreen = onDemand('RoomScreen');
