import { Text as NativeText, type TextProps } from 'react-native';
import { inkColor, useTheme, type Ink, type TextVariant } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  centered?: boolean;
}

/** All of the app's text, in one of the theme's faces and inks. */
export function Text({ variant = 'body', tone = 'default', centered, style, ...props }: Props) {
  const theme = useTheme();
  const color = inkColor(theme, tone);
  return (
    <NativeText
      {...props}
      style={[theme.type[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
