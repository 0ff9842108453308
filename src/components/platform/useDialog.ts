import { useEffect, useEffectEvent, useLayoutEffect, type Ref } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type View } from 'react-native';

/** Makes a view behave as the platform's dialogs do. A browser needs the view's ref for that. */
export function useDialog(label: string, requestClose: () => void): Ref<View> {
  // A keyboard left open by the screen beneath would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const announceOpening = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(label));
  useEffect(() => {
    announceOpening();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => back.remove();
  }, [requestClose]);

  return null;
}
