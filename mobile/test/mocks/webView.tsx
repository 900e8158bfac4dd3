import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** What the app has asked of its web views. */
export const webViewCommands = {
  injectJavaScript: jest.fn(),
  postMessage: jest.fn(),
  reload: jest.fn(),
};

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View testID="web-view" {...props} />;
}

export default WebView;
