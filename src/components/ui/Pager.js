/** @jsxImportSource react */
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useDrawnPages } from '../../hooks/useDrawnPages';

// pager-view flickers when pages are added or re-centred. So it gets a fixed run of mostly empty
// pages, and starts afresh around any page that lies outside the run or at its edge.
const REACH = 20;

/** Swipes through the pages `min` to `max`. `renderPage(index)` draws one. */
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
  const [isSwiping, setIsSwiping] = useState(false);
  const { drawn } = useDrawnPages({ index, min, max }, isSwiping);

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
    setIsSwiping(false);
    onIndexChange(selected);
  }

  function handleScrollState({ nativeEvent: { pageScrollState } }) {
    if (pageScrollState !== 'settling') setIsSwiping(pageScrollState === 'dragging');
  }

  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      initialPage={centre - first}
      offscreenPageLimit={1}
      onPageScrollStateChanged={handleScrollState}
      onPageSelected={handlePageSelected}
    >
      {Array.from({ length: last - first + 1 }, (_, offset) => first + offset).map((page) => (
        <View key={page} collapsable={false} aria-hidden={page !== index}>
          {drawn.includes(page) && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}
