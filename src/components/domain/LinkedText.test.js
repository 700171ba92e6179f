import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Toast from 'react-native-toast-message';
import { splitAtLinks } from '../../utils/splitAtLinks';
import LinkedText from './LinkedText';

const linksIn = (text) => splitAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ['Join https://meet.example.com/a?b=1, then wait.', ['https://meet.example.com/a?b=1']],
  ['(see example.org/plan)', ['https://example.org/plan']],
  ['Ask mia@example.com.', ['mailto:mia@example.com']],
  ['+49 30 1234567 or +44 (0)20 7946 0958.', ['tel:+49301234567', 'tel:+442079460958']],
  ['+1 (415) 555-0132, 415-555-0132', ['tel:+14155550132', 'tel:4155550132']],
  ['(415) 555-0132', ['tel:4155550132']],
  ['020 7946 0958 / 01 23 45 67 89', ['tel:02079460958', 'tel:0123456789']],
  ['https://example.com/call?to=02079460958', ['https://example.com/call?to=02079460958']],
  ['2027-01-06 09:30, 06-01-2027 10:00, 06.01.2027, 01/06/2027, 0900-1700', []],
  ['1 000 000 000, +10 000 000, €1,234,567,890.00, 0.1234567890, 812 3456 7890', []],
  ['DE89 3704 0044 0532 0130 00, order #0123456789', []],
  ['javascript:alert(1) file:///etc/hosts ftp://example.com/a calendarnotes://settings', []],
])('the links in "%s"', (text, links) => {
  const pieces = splitAtLinks(text);
  expect(linksIn(text)).toEqual(links);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});

test('a huge text keeps every word, and gets no half link', () => {
  const text = 'see https://example.com/page '.repeat(35_000);
  const pieces = splitAtLinks(text);
  expect(pieces.length).toBeLessThan(1500);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
  expect([...new Set(linksIn(text))]).toEqual(['https://example.com/page']);
});

test('a tap opens the link, or says that no app can', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
  const toast = jest.spyOn(Toast, 'show').mockImplementation(() => {});
  render(<LinkedText>Call +49 30 1234567 first</LinkedText>);
  fireEvent.press(screen.getByRole('link', { name: '+49 30 1234567' }));
  expect(openURL).toHaveBeenCalledWith('tel:+49301234567');
  await waitFor(() => expect(toast.mock.calls[0][0].text1).toMatch(/^No app/));
});
