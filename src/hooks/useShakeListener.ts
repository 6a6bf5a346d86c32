import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createShakeDetector } from './shakeDetector';

function useIsAppActive(): boolean {
  // The state is `unknown` at launch, until its first change event.
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

/** The accelerometer runs only while `isEnabled`, the screen is focused and the app is active. */
export function useShakeListener(onShake: () => void, isEnabled: boolean): void {
  const { accelerometer } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isListening = isEnabled && isFocused && isAppActive;
  const handleShake = useEffectEvent(onShake);

  useEffect(() => {
    if (!isListening) return;
    const detectShake = createShakeDetector();
    return accelerometer.subscribe((sample) => {
      if (detectShake(sample)) handleShake();
    });
  }, [accelerometer, isListening]);
}
