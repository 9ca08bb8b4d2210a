export const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false };
