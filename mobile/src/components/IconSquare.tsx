import { memo } from 'react';
import { View } from 'react-native';
import { makeVariants, useTint, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export const IconSquare = memo(function IconSquare({ icon, tone = 'accent', size = 44 }: Props) {
  return (
    <View style={[useSquare(size), useTint(tone)]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
});

const useSquare = makeVariants((size: number) => ({
  width: size,
  height: size,
  borderRadius: size * 0.28,
  alignItems: 'center',
  justifyContent: 'center',
}));
