import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)].map(([letter = '']) => letter.toUpperCase()).join('');
}

/** A person's initials in a circle. Screen readers skip it, so show the name beside it. */
export const Avatar = memo(function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors.accentTint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant="heading"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
});
