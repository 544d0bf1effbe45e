import { Platform } from 'react-native';

/**
 * An iPhone's sheet starts below the status bar and reaches the bottom edge. An iPad's would be centred, and
 * its foot, which rises by the keyboard's whole height, would cover the fields. So there it fills the screen.
 */
export const SHEETS_FLOAT = Platform.OS === 'ios' && !Platform.isPad;

export const SHEET_PRESENTATION = Platform.OS === 'ios' && Platform.isPad ? 'fullScreenModal' : 'modal';
