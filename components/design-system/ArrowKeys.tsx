export { Fragment as ArrowKeys } from 'react';
