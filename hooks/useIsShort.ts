import { useWindowDimensions } from 'react-native';

const TALL_FROM = 700;

/** A small phone, or any phone on its side. */
export const useIsShort = () => useWindowDimensions().height < TALL_FROM;
