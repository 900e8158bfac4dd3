import { useState } from 'react';
import { Blank, notify, Screen, Stack, Text } from '../../components';
import { PinPad } from '../../features/accounts/tablet/PinPad';
import { usePinChoice } from '../../features/accounts/tablet/usePinChoice';
import { useTranslation } from '../../i18n';
import { CAN_SHARE } from '../../services/sharing/pins';
import { currentSession, useSession } from '../../store/session';
import { checkPin, choosePin, lockDevice } from '../../store/sharing';
import type { ScreenProps } from '../../types/routes';

/** The signed-in member's first PIN, or a new one once they have given the old. */
export function ChoosePinScreen({ navigation }: ScreenProps<'ChoosePin'>) {
  const { t } = useTranslation('accounts');
  const [changing] = useState(() => useSession.getState().sharers.length > 0);
  const [proven, setProven] = useState(!changing);
  const choice = usePinChoice(async (pin) => {
    await choosePin(pin);
    notify.success(t('pin.saved'));
    navigation.goBack();
  });

  async function prove(pin: string) {
    const { right, triesLeft } = await checkPin(currentSession().member.id, pin);
    if (triesLeft === 0) await lockDevice();
    setProven(right);
    return right ? undefined : t('pin.wrong', { count: triesLeft });
  }

  return (
    <Screen narrow title={t(changing ? 'shared.changePin' : 'shared.start')}>
      {CAN_SHARE ? (
        <>
          <Stack gap="sm">
            <Text variant="title" centered>
              {proven ? choice.title : t('pin.current')}
            </Text>
            <Text tone="muted" centered>
              {choice.lead}
            </Text>
          </Stack>
          <PinPad onEntered={proven ? choice.onEntered : prove} />
        </>
      ) : (
        <Blank icon="tablet-landscape-outline" title={t('shared.appOnly')} />
      )}
    </Screen>
  );
}
