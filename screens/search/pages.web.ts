import { onDemand } from '../onDemand';

export const OneSearch = onDemand('OneSearch');
export const SearchScreen = onDemand('SearchScreen');
