import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

/**
 * True from when the enclosing screen loses focus while `isEnabled` until it regains it.
 * Unlike `useIsFocused`, it lets a lower screen open the dialog that confirms its own removal.
 */
export function useIsScreenCovered(isEnabled: boolean): boolean {
  const navigation = use(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isEnabled || !navigation) {
      return undefined;
    }
    const unsubscribeFromBlur = navigation.addListener('blur', () => setIsCovered(true));
    const unsubscribeFromFocus = navigation.addListener('focus', () => setIsCovered(false));
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
      setIsCovered(false);
    };
  }, [isEnabled, navigation]);

  return isCovered;
}
