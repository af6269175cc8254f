export { OneSearch } from './OneSearch';
export { SearchScreen } from './SearchScreen';
