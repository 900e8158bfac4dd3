import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useViewer } from '../../hooks/useViewer';
import { makeStyles } from '../../theme';
import { areaViews } from './areas';

/** The everyday entries that this member may make aboard, each one tap away. */
export function QuickActions({ vesselId }: { vesselId: string }) {
  const navigation = useNavigation();
  const { compact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { can, me } = useViewer();
  const styles = useStyles();

  // Shore staff are offered their own hours of rest only on a vessel that they serve on.
  const memberId = me.vesselIds.includes(vesselId) ? me.id : null;
  const actions = Object.values(areaViews)
    .flatMap((view) => view.shortcuts ?? [])
    .filter(({ table }) => can('create', table, { vesselId, memberId }))
    .map(({ icon, label, open }) => ({
      icon,
      label: label(),
      onPress: () => open(navigation, vesselId),
    }));

  if (actions.length === 0) return null;
  if (actions.length < 2 || fontScale > 1) {
    return (
      <Row gap="sm" wrap>
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" {...action} />
        ))}
      </Row>
    );
  }
  const across = compact && actions.length > 4 ? 3 : actions.length;
  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={[styles.action, { width: `${100 / across}%` }]}
          onPress={onPress}
        >
          <Icon name={icon} size={22} tone="accent" />
          <Text variant={compact ? 'badge' : 'label'} tone="accent" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint,
  },
  action: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
  },
}));
