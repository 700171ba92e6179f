import { screen, within } from '@testing-library/react-native';
import { Dimensions, FlatList, StyleSheet } from 'react-native';
import { geometryOf } from '../../test/calendar';
import { eventRow, noteRow } from '../../test/data/rows';
import { find, findText, launch } from '../../test/launch';
import { storeRows } from '../../test/store';
import { measureMonth } from '../features/calendar/month/monthGeometry';

// Jest's phones have their text at twice the usual size.
const window = Dimensions.get('window');
const HIDDEN_TOO = { includeHiddenElements: true };

const styleOf = ({ props }) => StyleSheet.flatten(props.style);

/** As `TextAttributeProps.kt` has it, with no regard to `maxFontSizeMultiplier`. */
const androidLineHeight = (text) =>
  styleOf(text).lineHeight * (text.props.allowFontScaling === false ? 1 : window.fontScale);

test('a month’s dates end above its bars, and each bar keeps to its lane', async () => {
  await storeRows({ events: [eventRow('Trip', '2027-01-19', { end: '2027-01-21' })] });
  launch('/calendar/month/2027-01-06');
  const date = within(await find(/19 January.*1 event/)).getByText('19');
  const [bar] = screen.getAllByText('Trip', HIDDEN_TOO);
  expect(androidLineHeight(date)).toBeLessThan(styleOf(bar).top);
  expect(androidLineHeight(bar)).toBeLessThan(measureMonth(5, window).laneHeight);
});

test('a block’s lines are as high as its layout reckons', async () => {
  await storeRows({ events: [eventRow('Sync', '2027-01-06T14:00')] });
  launch('/calendar/day/2027-01-06');
  const words = within(await find(/^Sync/)).getByText(/^Sync/);
  expect(androidLineHeight(words)).toBe(geometryOf(1).lineHeight);
});

test('the rows of the Notes list are as high as the list is told', async () => {
  await storeRows({ notes: [noteRow('Plan', { body: 'Words', pinned: true })] });
  launch('/notes');
  const { height, marginBottom } = styleOf(await find(/^Plan/));
  const { data, getItemLayout } = screen.UNSAFE_getByType(FlatList).props;
  expect(styleOf(await findText('Pinned')).height).toBe(getItemLayout(data, 0).length);
  expect(height + marginBottom).toBe(getItemLayout(data, 1).length);
});
