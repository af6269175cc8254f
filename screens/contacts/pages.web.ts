import { onDemand } from '../onDemand';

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
