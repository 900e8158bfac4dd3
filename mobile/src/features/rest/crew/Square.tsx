import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { ICON_SIZE, useSquareLook, type SquareProps } from './squareLook';

/** One day of a crew member's month: its number over its status. */
export function Square(props: SquareProps) {
  const { icon, color, box } = useSquareLook(props);
  return (
    <View style={[box, { alignItems: 'center' }]}>
      <Text variant="badge" allowFontScaling={false} style={{ color }}>
        {props.number}
      </Text>
      {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
    </View>
  );
}
