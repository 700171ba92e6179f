import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useSettledPage } from '../../hooks/useSettledPage';

// pager-view flickers when pages are added or re-centred. So it gets a fixed run of mostly empty
// pages, and starts afresh around any page that lies outside the run or at its edge.
const REACH = 60;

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
  const [wasSwiped, setWasSwiped] = useState(false);
  const settled = useSettledPage(index) ?? (wasSwiped ? index : null);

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

  const isFilled = (page) =>
    page === index ||
    (settled !== null && Math.abs(page - settled) <= 2 && Math.abs(page - index) <= 2);

  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      initialPage={centre - first}
      offscreenPageLimit={1}
      onPageScrollStateChanged={() => setWasSwiped(true)}
      onPageSelected={handlePageSelected}
    >
      {Array.from({ length: last - first + 1 }, (_, offset) => first + offset).map((page) => (
        <View key={page} collapsable={false} aria-hidden={page !== index}>
          {isFilled(page) && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}
