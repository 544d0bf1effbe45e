/** Only the edge swipes back. From iOS 26 the whole screen would, also under a finger that is reading a chart. */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
