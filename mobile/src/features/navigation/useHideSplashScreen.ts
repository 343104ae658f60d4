import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHideSplashScreen(isReady: boolean): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
