import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

export const useSignInState = () => useStore(useServices().account.store);
