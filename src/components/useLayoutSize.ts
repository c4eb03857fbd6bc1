import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null until it is measured, and the view's `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A view on a covered screen can report no size.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout] as const;
}
