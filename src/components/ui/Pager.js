/** @jsxImportSource react */
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

// pager-view flickers when pages are added or re-centred. So it gets a fixed run of mostly empty
// pages, and starts afresh around any page that lies outside the run or at its edge.
const REACH = 12;

/**
 * Swipes through the pages `min` to `max`. `renderPage(page)` draws the one at `index`, and a
 * neighbour from the moment that a swipe uncovers it.
 */
export default function Pager(props) {
  const [centre, setCentre] = useState(props.index);
  if (Math.abs(props.index - centre) >= REACH) setCentre(props.index);
  return <PageRun key={centre} centre={centre} {...props} />;
}

function PageRun({ centre, index, min, max, onIndexChange, renderPage }) {
  const first = Math.max(min, centre - REACH);
  const last = Math.min(max, centre + REACH);
  const pager = useRef(null);
  const shown = useRef(centre);
  // Where the native pager is: on a page, or at a half between two. It reaches a new `index` a
  // frame late, so the page that it leaves stays drawn until then.
  const [slide, setSlide] = useState(centre);

  useEffect(() => {
    if (shown.current === index) return;
    shown.current = index;
    pager.current.setPageWithoutAnimation(index - first);
  }, [index, first]);

  function handlePageSelected({ nativeEvent }) {
    const selected = first + nativeEvent.position;
    // Android also reports the first page as it mounts, and every page that code selects.
    if (selected === shown.current) return;
    shown.current = selected;
    onIndexChange(selected);
  }

  function handlePageScroll({ nativeEvent: { position, offset } }) {
    setSlide(first + position + Math.sign(offset) / 2);
  }

  return (
    <PagerView
      ref={pager}
      style={styles.pager}
      initialPage={centre - first}
      offscreenPageLimit={1}
      onPageScroll={handlePageScroll}
      onPageSelected={handlePageSelected}
    >
      {Array.from({ length: last - first + 1 }, (_, offset) => first + offset).map((page) => (
        <View key={page} collapsable={false} aria-hidden={page !== index}>
          {(page === index || Math.abs(page - slide) < 1) && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
