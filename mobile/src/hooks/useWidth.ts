import { useCallback, useState } from 'react';
import { Platform, type LayoutChangeEvent, type View } from 'react-native';

/** The width of the view that `measured` is spread on. It is 0 until that is known. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A browser's `onLayout` comes only after the first frame.
  const ref = useCallback((view: View | null) => {
    if (view && Platform.OS === 'web') setWidth((view as unknown as HTMLElement).offsetWidth);
  }, []);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width);
  return { width, measured: { ref, onLayout } };
}
