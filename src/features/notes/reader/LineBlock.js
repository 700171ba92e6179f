/** @jsxImportSource react */
import NoteLine from './NoteLine';

/** One block from `blocksOf`. It takes the handlers of a `NoteLine`. */
export default function LineBlock({ rows, ...handlers }) {
  return rows.map((row, index) => <NoteLine key={index} {...row} {...handlers} />);
}
