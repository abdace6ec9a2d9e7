import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader speak `text` after it changes, debounced so that typing is not interrupted. */
export function useAnnouncement(text: string): void {
  const announcedText = useRef(text);

  useEffect(() => {
    if (text === announcedText.current) return;
    const timer = setTimeout(() => {
      announcedText.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
