// Without an explicit presentation, iOS shows a route that follows a sheet as a modal.
export const DEFAULT_OPTIONS = { headerShown: false, presentation: 'card' };

/** Leave a sheet with `goBack` or `replace`: on iOS, a card pushed on it opens underneath. */
export const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false };
