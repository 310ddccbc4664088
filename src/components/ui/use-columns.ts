import { useWindowDimensions } from 'react-native';

/** How many columns a list has at the window's width. */
export function useColumns() {
  const { width } = useWindowDimensions();
  if (width >= 1000) return 3;
  return width >= 600 ? 2 : 1;
}
