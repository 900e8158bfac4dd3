import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { inkColor, useTheme, type Ink } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** In place of `tone`, where a navigator hands over the colour. */
  color?: string;
}

/** A picture beside words. Screen readers skip it, so the words must say it all. */
export function Icon({ name, size = 20, tone = 'default', color }: Props) {
  const theme = useTheme();
  const look = { fontSize: size, color: color ?? inkColor(theme, tone) };
  // The font is loaded at launch, so the hundreds on a month's page need not each check for it.
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
