import { eventRow } from './rows';

const category = (name, color) => ({ id: name, name, color, scope: 'event' });

const dose = (title, time) =>
  eventRow(title, `2027-01-01T${time}`, {
    minutes: 5,
    recurrence: 'daily',
    categoryId: 'Medication',
  });

const club = (title, at, categoryId) => eventRow(title, at, { recurrence: 'weekly', categoryId });

/** A parent's February 2027: a term, a holiday, three doses a day and three clubs. */
export const FAMILY_FEBRUARY = {
  categories: [
    category('Family', '#F4511E'),
    category('Leo', '#33B679'),
    category('Medication', '#039BE5'),
    category('Mia', '#8E24AA'),
    category('School', '#7986CB'),
  ],
  events: [
    eventRow('Spring term', '2027-01-04', { end: '2027-03-26', categoryId: 'School' }),
    eventRow('Holiday in Spain', '2027-02-10', { end: '2027-02-23', categoryId: 'Family' }),
    dose('Morning dose', '08:00'),
    dose('Midday dose', '14:00'),
    dose('Evening dose', '20:00'),
    club('Swimming', '2027-01-05T16:30', 'Mia'),
    club('Piano', '2027-01-07T17:00', 'Mia'),
    club('Football', '2027-01-09T10:00', 'Leo'),
    eventRow('Dentist', '2027-02-03T15:00'),
  ],
};
