import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { isObvious, PIN_LENGTH } from '../../../services/sharing/pins';

/** Has a new PIN typed twice. Gives the words of the present step, and what its keypad calls. */
export function usePinChoice(onChosen: (pin: string) => Promise<void>) {
  const { t } = useTranslation('accounts', { keyPrefix: 'pin' });
  const [first, setFirst] = useState<string>();

  async function onEntered(pin: string): Promise<string | undefined> {
    if (first === undefined) {
      if (isObvious(pin)) return t('obvious');
      setFirst(pin);
    } else if (pin === first) {
      await onChosen(pin);
    } else {
      setFirst(undefined);
      return t('different');
    }
  }

  return {
    title: t(first ? 'repeat' : 'choose'),
    lead: t('why', { length: PIN_LENGTH }),
    onEntered,
  };
}
