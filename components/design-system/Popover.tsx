// A tablet has no pointer to stay near.
export { Sheet as Popover } from './Sheet';
