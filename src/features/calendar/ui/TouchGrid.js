/** @jsxImportSource react */
import { Pressable } from 'react-native';
import { GRID_HANDLERS } from '../utils/gridTouch';

/** Follows the finger for all the `GridButton`s inside, since a Pressable for each is slow to mount. */
export default function TouchGrid(props) {
  return (
    <Pressable accessible={false} focusable={false} tabIndex={-1} {...GRID_HANDLERS} {...props} />
  );
}
