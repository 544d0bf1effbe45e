// A browser keeps the page clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export const useKeyboardHeight = () => 0;
