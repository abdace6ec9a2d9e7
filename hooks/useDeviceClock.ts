import { getCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

function readDeviceClock() {
  return { today: new Date(), uses24HourClock: getCalendars()[0].uses24hourClock ?? false };
}

/** A tab stays mounted for days, so the clock is read again whenever the user returns to it. */
export function useDeviceClock() {
  const [clock, setClock] = useState(readDeviceClock);

  useFocusEffect(
    useCallback(() => {
      const updateClock = () => setClock(readDeviceClock());
      updateClock();
      const subscription = AppState.addEventListener('change', updateClock);
      return () => subscription.remove();
    }, []),
  );

  return clock;
}
