// Browsers keep fields clear of the keyboard themselves, and leaving the library out also leaves out Reanimated.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
