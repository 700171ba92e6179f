import { render, screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet } from 'react-native';
import TabBackdrop from './TabBackdrop';

test('text cannot be read through the tab bar: iOS blurs it, and Android covers it', () => {
  render(<TabBackdrop />);
  if (Platform.OS === 'ios') expect(screen.UNSAFE_queryByType(BlurView)).not.toBeNull();
  else expect(StyleSheet.flatten(screen.root.props.style).backgroundColor).toMatch(/^#\w{6}$/);
});
