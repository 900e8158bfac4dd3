import { Button, confirm } from '../../components';
import { EntranceFrame } from '../../features/accounts/EntranceFrame';
import { PinPad } from '../../features/accounts/tablet/PinPad';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import { removeSharer, unlock } from '../../store/sharing';
import type { ScreenProps } from '../../types/routes';

export function UnlockScreen({ route, navigation }: ScreenProps<'Unlock'>) {
  const { t } = useTranslation('accounts');
  const { memberId } = route.params;
  const sharer = useSession(({ sharers }) => sharers.find(({ member }) => member.id === memberId));
  const toSignIn = () => navigation.navigate('SignIn');
  const signInButton = <Button large label={t('signIn.action')} onPress={toSignIn} />;

  if (!sharer) {
    return (
      <EntranceFrame title={t('ended.title')} lead={t('ended.message')}>
        {signInButton}
      </EntranceFrame>
    );
  }

  const name = sharer.member.displayName;
  const attempt = async (pin: string) => {
    const { right, triesLeft } = await unlock(sharer, pin);
    return right ? undefined : t('pin.wrong', { count: triesLeft });
  };
  const remove = async () => {
    const question = {
      title: t('shared.removeQuestion', { name }),
      message: t('shared.removeEffect'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('shared.removeConfirm'), danger: true })))
      return;
    navigation.goBack();
    await removeSharer(memberId);
  };

  return sharer.lockedOut ? (
    <EntranceFrame title={name} lead={t('shared.lockedOut')}>
      {signInButton}
      <Button variant="quiet" label={t('shared.remove')} onPress={remove} />
    </EntranceFrame>
  ) : (
    <EntranceFrame title={name} lead={t('pin.enter')}>
      <PinPad onEntered={attempt} />
      <Button variant="quiet" label={t('pin.forgot')} onPress={toSignIn} />
    </EntranceFrame>
  );
}
