import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

const ROOMY_FROM = 760;

/** Whether a table or two columns fit: on a desk, and on a tablet unless its text is enlarged. */
export function useRoomy(): boolean {
  const { wide } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  return wide || width / Math.max(fontScale, 1) >= ROOMY_FROM;
}
