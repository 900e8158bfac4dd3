import { useEffect } from 'react';
import { letIn, turnAway, useArrival } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { PinPad } from '../../features/accounts/tablet/PinPad';
import { usePinChoice } from '../../features/accounts/tablet/usePinChoice';
import type { ScreenProps } from '../../types/routes';

/** The last step of signing in on a shared device. Leaving it gives the sign-in up. */
export function ArrivalPinScreen({ navigation }: ScreenProps<'ArrivalPin'>) {
  const { onEntered, ...words } = usePinChoice(async (pin) => {
    const { awaitingPin } = useArrival.getState();
    if (awaitingPin) await letIn(awaitingPin, pin);
  });

  useEffect(() => {
    if (!useArrival.getState().awaitingPin) navigation.popToTop();
    return navigation.addListener('beforeRemove', turnAway);
  }, [navigation]);

  return (
    <EntrancePage {...words}>
      <PinPad onEntered={onEntered} />
    </EntrancePage>
  );
}
