import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** From iOS 26 a swipe anywhere goes back, which would take a drag across the rest grid. */
export const SCENE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

/** A phone keeps the layout of a screen that another has covered, with no help. */
export { Fragment as Scene } from 'react';
