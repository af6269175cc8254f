import { lazy } from 'react';
import type * as screens from './allScreens';

// The tab loads as one piece. What separate pieces shared would be moved into the site's first download.
const onDemand = (name: keyof typeof screens) => lazy(async () => ({ default: (await import('./allScreens'))[name] }));

export const ContactsLayout = onDemand('ContactsLayout');
export const ContactsScreen = onDemand('ContactsScreen');
export const NewContactScreen = onDemand('NewContactScreen');
export const ContactScreen = onDemand('ContactScreen');
export const EditContactScreen = onDemand('EditContactScreen');
export const GroupsScreen = onDemand('GroupsScreen');
export const ColleaguesScreen = onDemand('ColleaguesScreen');
export const PhoneImportScreen = onDemand('PhoneImportScreen');
export const PhoneExportScreen = onDemand('PhoneExportScreen');
export const FileImportScreen = onDemand('FileImportScreen');
