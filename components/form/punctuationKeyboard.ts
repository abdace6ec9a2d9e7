import { Platform, type KeyboardTypeOptions } from 'react-native';

/** A keyboard with digits, minus, slash and space. Android has a digit row only for a password. */
export const PUNCTUATION_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';
