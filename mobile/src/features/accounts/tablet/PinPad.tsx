import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { PIN_LENGTH } from '../../../services/sharing/pins';
import { makeStyles } from '../../../theme';
import { describeError } from '../../../utils/format';

const DIGITS = [...'1234567890'];
const KEY = { width: 80, height: 60 };

/** Takes a PIN on keys large enough for wet hands. `onEntered` gives what was wrong with it, if anything. */
export function PinPad({ onEntered }: { onEntered: (pin: string) => Promise<string | undefined> }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'pin' });
  const styles = useStyles();
  const typed = useRef('');
  const [{ count, fault }, setShown] = useState<{ count: number; fault?: string }>({ count: 0 });

  function show(pin: string, fault?: string) {
    typed.current = pin;
    setShown({ count: pin.length, fault });
  }

  function change(pin: string) {
    if (typed.current.length === PIN_LENGTH) return;
    show(pin);
    if (pin.length < PIN_LENGTH) return;
    void onEntered(pin)
      .catch(describeError)
      .then((found) => show('', found));
  }

  return (
    <Stack style={styles.pad}>
      <Row gap="lg" accessible aria-label={t('progress', { count, length: PIN_LENGTH })}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < count && styles.filled]} />
        ))}
      </Row>
      <Text
        role="alert"
        aria-live="assertive"
        variant="label"
        tone="red"
        centered
        style={styles.fault}
      >
        {fault}
      </Text>
      <Row wrap style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            onPress={() => change(typed.current + digit)}
            style={[styles.key, styles.digit]}
            activeStyle={styles.pressed}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('erase')}
          onPress={() => change(typed.current.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  pad: { alignItems: 'center' },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  filled: { backgroundColor: colors.accent },
  fault: { minHeight: space.xl },
  keys: { width: 3 * KEY.width + 2 * space.md + 1, justifyContent: 'flex-end' },
  key: { ...KEY, alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
  digit: { backgroundColor: colors.surfaceMuted },
  pressed: { backgroundColor: colors.lineStrong },
}));
