import { useCallback, useState } from 'react';

/** @returns `[width, onLayout]`. The width is 0 until the first layout, and keeps its value while the view is hidden. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(({ nativeEvent }) => {
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }, []);
  return [width, handleLayout];
}
