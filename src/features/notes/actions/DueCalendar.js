import DueDaySheet from './DueDaySheet';

/** A `DueDaySheet` that goes straight to the dates. */
export default function DueCalendar(props) {
  return <DueDaySheet startsOnDates {...props} />;
}
