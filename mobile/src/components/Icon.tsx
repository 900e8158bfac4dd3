import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { makeVariants, useInk, type Ink } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.getFontFamily();
export const glyphOf = (name: IconName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** In place of `tone`, where a navigator hands over the colour. */
  color?: string;
}

/** A picture beside words. Screen readers skip it, so the words must say it all. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'default', color }: Props) {
  const style = [useGlyph(size), useInk(tone), !!color && { color }];
  // The font is loaded at launch, so the hundreds on a month's page need not each check for it.
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {glyphOf(name)}
    </Text>
  );
});

const useGlyph = makeVariants((fontSize: number) => ({
  fontFamily: ICON_FONT,
  fontSize,
}));
