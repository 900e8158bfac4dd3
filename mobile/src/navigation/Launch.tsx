import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Overlays } from '../components';
import { LogoTile } from '../components/brand';
import { NewVersionBar } from '../components/NewVersionBar';
import { resumeSession, useSession } from '../store/session';
import { fontAssets, useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';
import { StartFailed } from './StartFailed';

/** Keeps the splash up until the fonts and the stored session are read, then shows the app. */
export function Launch() {
  const { dark, colors } = useTheme();
  const status = useSession((session) => session.status);
  const [fontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const ready = status !== 'starting' && (fontsLoaded || fontError !== null);
  // Signing out rebuilds the navigator, and the next person must not land where the last one was.
  const [linkFollowed, setLinkFollowed] = useState(false);

  useEffect(() => void resumeSession(), []);
  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors.canvas]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {ready && <NewVersionBar />}
      {ready && status !== 'failed' ? (
        <AppNavigator
          signedIn={status === 'signedIn'}
          atHome={linkFollowed}
          onReady={() => setLinkFollowed(true)}
        />
      ) : (
        <View style={styles.centre}>{ready ? <StartFailed /> : <LogoTile size={96} />}</View>
      )}
      {ready && <Overlays />}
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
