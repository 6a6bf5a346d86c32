import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Orientation } from '../services/types';

/** Calls `onChange` each time the interface rotates. */
export function useOrientationChange(onChange: (orientation: Orientation) => void): void {
  const { orientationMonitor } = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () => orientationMonitor.subscribe((orientation) => handleChange(orientation)),
    [orientationMonitor],
  );
}
