import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import type { Action } from '../action';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { MenuGroup, MenuRow } from '../Menu';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useColumn } from './useColumn';
import { useRoomy } from './useRoomy';

/** A phone shows only the icon; a tablet or desk shows the label too. */
export type ScreenAction = Action & { icon: IconName };

interface Props {
  title: string;
  subtitle?: string;
  actions: ScreenAction[];
  narrow?: boolean;
  onBack?: () => void;
}

const MOST_ICONS = 2;
const THREE_BUTTONS_FROM = 1280;
const INKS = { primary: 'accent', secondary: 'default', quiet: 'default', danger: 'red' } as const;

function MoreActions({ actions }: Pick<Props, 'actions'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('moreActions')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('moreActions')} onClose={() => setOpen(false)}>
        <MenuGroup>
          {actions.map(({ variant, onPress, ...action }) => (
            <MenuRow
              key={action.label}
              {...action}
              tone={variant === 'danger' ? 'red' : 'accent'}
              chevron={false}
              onPress={() => {
                setOpen(false);
                return onPress();
              }}
            />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}

function LabelledActions({ actions, narrow }: Pick<Props, 'actions' | 'narrow'>) {
  const room = useWindowDimensions().width >= THREE_BUTTONS_FROM && !narrow ? 3 : 2;
  return (
    <>
      {actions.slice(0, room).map((action) => (
        <Button key={action.label} variant="secondary" {...action} />
      ))}
      {actions.length > room && <MoreActions actions={actions.slice(room)} />}
    </>
  );
}

/** The top of a screen: centred on a phone, and a console's heading where there is room. */
export function TitleBar({ title, subtitle, actions, narrow, onBack }: Props) {
  const { t } = useTranslation();
  const wide = useRoomy();
  const { target } = useTheme();
  const column = useColumn(narrow);
  const styles = useStyles();

  const back = onBack && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />;
  const words = (
    <View style={[styles.words, wide && styles.wideWords]}>
      <Text variant={wide ? 'title' : 'heading'} role="heading" centered={!wide} numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant={wide ? 'body' : 'caption'} tone="muted" centered={!wide} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );

  if (wide) {
    return (
      <View style={[column, styles.wide]}>
        {back && <View style={styles.wideBack}>{back}</View>}
        {words}
        <LabelledActions actions={actions} narrow={narrow} />
      </View>
    );
  }

  const shown = actions.length > MOST_ICONS ? actions.slice(0, MOST_ICONS - 1) : actions;
  const side = { width: target * Math.min(Math.max(actions.length, 1), MOST_ICONS) };
  return (
    <View style={styles.bar}>
      <View style={[styles.side, side]}>{back}</View>
      {words}
      <View style={[styles.side, side]}>
        {shown.map(({ variant = 'secondary', ...action }) => (
          <View key={action.label} style={variant === 'primary' && styles.primary}>
            <IconButton {...action} tone={INKS[variant]} />
          </View>
        ))}
        {shown !== actions && <MoreActions actions={actions.slice(shown.length)} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  side: { flexDirection: 'row' },
  primary: { borderRadius: radius.md, backgroundColor: colors.accentTint },
  words: { flex: 1 },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xxl,
    paddingBottom: space.md,
  },
  wideWords: { minWidth: 240, minHeight: 54, justifyContent: 'center' },
  wideBack: {
    marginRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
