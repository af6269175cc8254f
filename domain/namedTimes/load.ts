import { timeNamedIn } from './namedTime';

export const loadTimeReader = async () => timeNamedIn;
