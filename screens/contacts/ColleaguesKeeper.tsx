import { useColleagues } from '@/hooks/account/useColleagues';

/** Fetches the colleagues if the device has none, so that they are there offline. Screens that show them refresh them. */
export function ColleaguesKeeper() {
  useColleagues({ enabled: ({ state }) => !state.data });
  return null;
}
