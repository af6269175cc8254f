// A browser makes room for its on-screen keyboard, and scrolls to the field in use, by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
export { ScrollView as FieldScroller, ScrollView as SheetScroller } from 'react-native';
