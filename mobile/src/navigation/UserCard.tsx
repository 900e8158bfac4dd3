import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '../components';
import { useViewer } from '../hooks/useViewer';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';

/** Who is signed in, at the foot of the sidebar. */
export const UserCard = memo(function UserCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { me } = useViewer();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Avatar name={me.displayName} size={40} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {me.displayName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {t(`roles.${me.role}`)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
}));
