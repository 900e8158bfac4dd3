import Ionicons from '@expo/vector-icons/Ionicons';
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
  return <Ionicons name={name} size={size} color={color ?? inkColor(theme, tone)} aria-hidden />;
}
