import { useRef, useState } from 'react';
import { limitZoom } from '../../components/ui/ZoomButtons';

/**
 * Gives the props of the scrollers `across` and `down`, which keep the reader's place in a zoom.
 * `afterZoom({ x, y }, ratio)` says where that place goes.
 */
export default function useZoom(afterZoom) {
  const [zoom, setZoom] = useState(1);
  const [scroller, list] = [useRef(), useRef()];
  const { current: place } = useRef({ x: 0, y: 0 });

  function zoomTo(wanted) {
    const next = limitZoom(wanted);
    // Not a share of the list's height, which also grows when further pages arrive.
    if (next !== zoom) place.kept = afterZoom(place.kept ?? place, next / zoom);
    setZoom(next);
  }

  function returnToPlace() {
    if (!place.kept) return;
    const { x, y } = place.kept;
    // The next zoom may come before the scrollers have reported this move.
    Object.assign(place, { x, y, kept: undefined });
    list.current.scrollToOffset({ offset: y, animated: false });
    scroller.current.scrollTo({ x, animated: false });
  }

  const following = (ref, axis) => ({
    ref,
    tabIndex: 0,
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => (place[axis] = nativeEvent.contentOffset[axis]),
  });

  return {
    zoom,
    zoomTo,
    across: following(scroller, 'x'),
    down: { ...following(list, 'y'), onContentSizeChange: returnToPlace },
  };
}
