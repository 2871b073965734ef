import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, type NativeEventSubscription } from 'react-native';

/** Takes Android's Back away from the navigator while the component is mounted. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    let subscription: NativeEventSubscription | undefined;
    // The newest listener runs first, and a navigator that mounts with us adds its own after us.
    const timer = setTimeout(() => {
      subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    });
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, []);
}
