import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isOutOfView } from './utils/inView';

/** The blocks that lie wholly beyond an `edge` of the screen. A scroll redraws only if they change. */
export const useOutOfView = ({ edge, blocks, viewport, geometry }) =>
  useStore(
    viewport.store,
    useShallow((view) => blocks.filter(isOutOfView(edge, view, geometry))),
  );
