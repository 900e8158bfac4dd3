import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { makeStyles, useInk, type Ink, type TextVariant } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  centered?: boolean;
}

/** All of the app's text, in one of the theme's faces and inks. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'default',
  centered,
  style,
  ...props
}: Props) {
  const ink = useInk(tone);
  const styles = useStyles();
  return (
    <NativeText {...props} style={[styles[variant], ink, centered && styles.centered, style]} />
  );
});

const useStyles = makeStyles(({ type }) => ({ ...type, centered: { textAlign: 'center' } }));
