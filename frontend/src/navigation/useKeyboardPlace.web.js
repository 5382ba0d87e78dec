import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** On returning to a screen, the keyboard goes on from the control with which it left. */
export default function useKeyboardPlace() {
  const isShowing = useIsFocused();
  const place = useRef();
  useEffect(() => {
    if (!isShowing) return;
    const leaving = new AbortController();
    const listen = (type, listener) =>
      document.addEventListener(type, listener, { capture: true, signal: leaving.signal });
    listen('keydown', ({ target }) => (place.current = target.role === 'tab' ? null : target));
    listen('pointerdown', () => (place.current = null));
    requestAnimationFrame(() => place.current?.focus({ preventScroll: true }));
    return () => leaving.abort();
  }, [isShowing]);
}
