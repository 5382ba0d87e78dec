import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import PagedList from '../../components/lists/PagedList';
import PreviewPage from '../../components/previews/PreviewPage';
import { themedStyles } from '../../context/ThemeContext';
import { readableWidth, shadow, space } from '../../styles/tokens';
import Pinchable from '../../components/ui/Pinchable';
import { itemsOf } from '../../utils/pages';
import { pageLayout } from './pageLayout';
import useZoom from './useZoom';
import ZoomBar from './ZoomBar';

// Any wider, and the light drawing looks soft.
const SHARP_FROM_WIDTH = 480;
const MOSTLY_IN_VIEW = { viewAreaCoveragePercentThreshold: 30 };

/** A PDF's pages, one under another. The other props are the list's. */
export default function DrawnPages({ total, ...list }) {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const [number, setNumber] = useState(1);
  const { zoom, zoomTo, across, down } = useZoom((place, ratio) =>
    layout.afterZoom(itemsOf(list.query.data), place, ratio),
  );
  const pageWidth = (Math.min(room, readableWidth.maxWidth) - 2 * space.s) * zoom;
  const width = pageWidth + 2 * space.s;
  const layout = pageLayout({ pageWidth, margin: space.s, gap: space.m });

  const notePage = useCallback(
    ({ viewableItems: [first] }) => first && setNumber(first.item.number),
    [],
  );

  return (
    <>
      <View
        style={styles.desk}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        {room > 0 && (
          <Pinchable onPinched={(scale) => zoomTo(zoom * scale)}>
            <ScrollView
              horizontal
              contentContainerStyle={{ width: Math.max(room, width) }}
              {...across}
            >
              <PagedList
                {...list}
                {...down}
                style={styles.list}
                getItemLayout={layout.ofPage}
                viewabilityConfig={MOSTLY_IN_VIEW}
                onViewableItemsChanged={notePage}
                contentContainerStyle={[styles.pages, { width }]}
                renderItem={(page) => (
                  <View style={shadow.card}>
                    <PreviewPage page={page} sharp={pageWidth > SHARP_FROM_WIDTH} />
                  </View>
                )}
              />
            </ScrollView>
          </Pinchable>
        )}
      </View>
      <ZoomBar number={number} total={total} zoom={zoom} onZoom={zoomTo} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { flex: 1, overflow: 'hidden', backgroundColor: colors.chip },
  // A browser would add its own scrolling to ours whenever pages change size.
  list: { overflowAnchor: 'none' },
  pages: { alignSelf: 'center', padding: space.s },
}));
