import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';

/** With this, the stack leaves the screens beneath in the page, for `Scene` to hide. */
export const SCENE_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** Styles that only a browser has. With `contain`, a change in one screen lays out no other. */
const CONTAINED: object = { contain: 'strict' };
/** `visibility` is inherited, so it has every element of the screen styled again. */
const HIDDEN: object = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { visibility: 'hidden' };

/**
 * Hides a screen while another screen or tab is in front, and keeps its layout. The navigators' own
 * `display: none` would have it laid out afresh on the way back, and would give a list's rows no
 * height, so that the list drew every one of them in trying to fill its window.
 */
export function Scene({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const focused = useIsFocused();
  // The browser would search every later frame for a caret that was left in a covered search box.
  useLayoutEffect(() => (focused ? () => getSelection()?.empty() : undefined), [focused]);
  return <View style={[styles.scene, !focused && styles.covered]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  scene: { flex: 1, backgroundColor: colors.canvas, ...CONTAINED },
  covered: HIDDEN,
}));
