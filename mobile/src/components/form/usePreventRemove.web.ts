import { useNavigation, type usePreventRemove as useOnPhones } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** The library's own also draws every navigator again, to stop gestures that only a phone has. */
export const usePreventRemove: typeof useOnPhones = (prevent, onAttempt) => {
  const navigation = useNavigation();
  const tell = useEffectEvent(onAttempt);
  useEffect(() => {
    if (!prevent) return;
    return navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      tell(event);
    });
  }, [navigation, prevent]);
};
