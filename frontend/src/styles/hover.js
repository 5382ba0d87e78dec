import { Platform, StyleSheet } from 'react-native';

/** Values of `dataSet` by which public/index.html styles what is under a mouse, with nothing redrawn. */
const mark = (hover) => Platform.select({ web: { hover } });

export const RING_ON_HOVER = mark('ring');

/** For the drawn part of a larger target, which takes the ring in the target's place. */
export const FACE_ON_HOVER = mark('face');

const GROUND_ON_HOVER = mark('ground');

/** A control with a ground of its own keeps it, and so keeps its contrast. */
export function hoverFor(style) {
  if (Platform.OS !== 'web') return undefined;
  return StyleSheet.flatten(style)?.backgroundColor ? RING_ON_HOVER : GROUND_ON_HOVER;
}
