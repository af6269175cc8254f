import type { ServiceContext } from './context';

type Clock = Pick<ServiceContext, 'now'>;

export const fromNow = ({ now }: Clock, milliseconds: number) => new Date(now().getTime() + milliseconds);
export const ago = (clock: Clock, milliseconds: number) => fromNow(clock, -milliseconds);
