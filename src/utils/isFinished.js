/** Whether an occurrence has ended. An all-day one lasts until its last day is over. */
export const isFinished = ({ allDay, lastDay, end }, { now, today }) =>
  allDay ? lastDay < today : end <= now;
