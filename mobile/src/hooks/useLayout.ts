import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const TABLET_FROM = 700;
const WIDE_FROM = 1024;

function onResize(notify: () => void) {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

const useWidthFrom = (least: number) =>
  useSyncExternalStore(onResize, () => Dimensions.get('window').width >= least);

/** `wide` windows get the sidebar and tables; `compact` ones are phones. Tablets may be neither. */
export function useLayout(): { wide: boolean; compact: boolean } {
  return { wide: useWidthFrom(WIDE_FROM), compact: !useWidthFrom(TABLET_FROM) };
}
