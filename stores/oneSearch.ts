import { create } from 'zustand';

export const useIsSearchOpen = create(() => false);

export const openSearch = () => useIsSearchOpen.setState(true);
export const closeSearch = () => useIsSearchOpen.setState(false);
