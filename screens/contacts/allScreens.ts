export { ColleaguesScreen } from './ColleaguesScreen';
export { ContactsLayout } from './ContactsLayout';
export { ContactsScreen } from './ContactsScreen';
export { ContactScreen } from './detail/ContactScreen';
export { EditContactScreen, NewContactScreen } from './editor/ContactEditor';
export { GroupsScreen } from './groups/GroupsScreen';
export { FileImportScreen } from './transfer/FileImportScreen';
export { PhoneExportScreen, PhoneImportScreen } from './transfer/PhoneTransfer';
