import { useWindowDimensions } from 'react-native';

/** In units of the text size. */
const ROOMY_WIDTH = 360;

/** The least width of each of `count` controls in a row: equal shares, unless a long label needs more than its own. */
export const useShareOfRow = (count: number): `${number}%` => {
  const { width, fontScale } = useWindowDimensions();
  return `${width / fontScale >= ROOMY_WIDTH ? 100 / count - 1.5 : 75 / count}%`;
};
