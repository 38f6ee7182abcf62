import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size of the full-screen view that gets `onLayout`, and the window's until then. */
export function useLayoutSize(): LayoutSize {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  return { width, height, onLayout: ({ nativeEvent }) => setMeasuredSize(nativeEvent.layout) };
}
