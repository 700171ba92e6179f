import { addDays } from '../../src/utils/days';
import { valarm, vcalendar, vevent } from './calendarText';

// A calendar on someone else's server, which changes at random. It knows its own dates, without the
// app's help. Every title opens with its meeting's letter.

const FIRST_MONDAY = '2027-01-11';
const TEXTS = ['title', 'location', 'description'];

const compact = (day) => day.replaceAll('-', '');
const local = (day, hour) =>
  `;TZID=Europe/Berlin:${compact(day)}T${String(hour).padStart(2, '0')}0000`;

const daysOf = ({ first, count, step }) =>
  Array.from({ length: count }, (_, n) => addDays(first, n * step));

function linesOf({ title, location, description, reminder }, day, hour) {
  return [
    `SUMMARY:${title}`,
    `LOCATION:${location}`,
    `DESCRIPTION:${description}`,
    `DTSTART${local(day, hour)}`,
    'DURATION:PT30M',
    valarm(`:-PT${reminder}M`),
  ].flat();
}

function veventsOf(meeting) {
  const { letter, parts, edits, sequence, isCancelled } = meeting;
  return parts.flatMap((part, index) => {
    const head = [
      `UID:${letter}7q2k9x4m${index > 0 ? `_R${compact(part.splitAt)}T080000` : ''}@google.com`,
      `SEQUENCE:${sequence}`,
      ...(isCancelled ? ['STATUS:CANCELLED'] : []),
    ];
    const edited = daysOf(part).filter((day) => edits.has(day));
    const repeat = [
      ...(part.step
        ? [
            `RRULE:FREQ=DAILY;INTERVAL=${part.step};COUNT=${part.count}`.replace(
              'DAILY;INTERVAL=7',
              'WEEKLY',
            ),
          ]
        : []),
      ...edited.filter((day) => !edits.get(day)).map((day) => `EXDATE${local(day, part.hour)}`),
      ...part.extras.map((day) => `RDATE${local(day, 20)}`),
    ];
    return [
      ...vevent(head, linesOf(part, part.first, part.hour), repeat),
      ...edited
        .filter((day) => edits.get(day))
        .flatMap((day) => {
          const own = { ...part, ...edits.get(day) };
          return vevent(head, `RECURRENCE-ID${local(day, part.hour)}`, linesOf(own, day, own.hour));
        }),
    ];
  });
}

function datesOf({ letter, parts, edits, isCancelled }) {
  const toDate = (key, values, day, hour) => [
    `${letter} ${key}`,
    {
      ...Object.fromEntries(TEXTS.map((field) => [field, values[field]])),
      time: `${day} ${hour * 60}`,
      reminders: [values.reminder],
      isWeekly: values.step === 7 && key === day,
    },
  ];
  return (isCancelled ? [] : parts).flatMap((part) => [
    ...daysOf(part)
      .filter((day) => edits.get(day) !== null)
      .map((day) => {
        const own = { ...part, ...edits.get(day) };
        return toDate(part.step ? day : 'once', own, day, own.hour);
      }),
    ...part.extras.map((day) => toDate(`${day}T20:00`, part, day, 20)),
  ]);
}

export function createChangingCalendar(random) {
  const meetings = [];
  let [serial, letters] = [0, 0];
  const textFor = (letter) =>
    `${letter} theirs ${(serial += 1)}${random.pick(['', ', said at some length'])}`;
  const someChange = ({ letter }) =>
    random.pick([
      ...TEXTS.map((field) => () => ({ [field]: textFor(letter) })),
      () => ({ hour: random.int(8, 17) }),
      () => ({ reminder: random.int(1, 9) }),
    ])();

  function add(step, first = addDays(FIRST_MONDAY, random.int(0, 3))) {
    const letter = String.fromCharCode(65 + letters++);
    const texts = Object.fromEntries(TEXTS.map((field) => [field, textFor(letter)]));
    const part = {
      ...texts,
      first,
      step,
      count: step ? random.int(5, 9) : 1,
      hour: 9,
      reminder: 5,
      extras: [],
    };
    meetings.push({ letter, parts: [part], edits: new Map(), sequence: 0 });
  }

  const changes = {
    series: (meeting, part) => Object.assign(part, someChange(meeting)),
    date: (meeting, part, day) =>
      part.step && meeting.edits.set(day, { ...meeting.edits.get(day), ...someChange(meeting) }),
    cancelDate: ({ edits }, part, day) => day !== part.first && edits.set(day, null),
    restoreDate: ({ edits }) => edits.delete(random.pick([...edits.keys(), ''])),
    extra({ parts: [part] }) {
      const sunday = addDays(FIRST_MONDAY, 7 * random.int(1, 8) - 1);
      if (part.step && !part.extras.includes(sunday)) part.extras.push(sunday);
    },
    dropExtra: ({ parts: [part] }) => part.extras.pop(),
    end({ parts }) {
      if (parts[0].step) parts.at(-1).count = random.int(2, 12);
    },
    move({ parts, edits }) {
      const part = parts.at(-1);
      part.first = addDays(part.first, 1);
      edits.delete(part.first);
    },
    split(meeting) {
      const part = meeting.parts.at(-1);
      if (part.count < 4) return;
      const kept = random.int(2, part.count - 2);
      const first = daysOf(part)[kept];
      meeting.edits.delete(first);
      meeting.parts.push({
        ...part,
        ...someChange(meeting),
        first,
        splitAt: first,
        count: part.count - kept,
        extras: [],
      });
      part.count = kept;
    },
    whole(meeting) {
      if (random.chance(0.5)) meeting.isCancelled = true;
      else meetings.splice(meetings.indexOf(meeting), 1);
      add(random.pick([0, 7]));
    },
  };

  // The first two never change, and make the calendar span all the others.
  for (const day of ['2027-01-08', '2027-09-01']) add(0, day);
  for (const step of [7, 7, 7, 14, 0]) add(step);

  return {
    text: () => vcalendar(meetings.flatMap(veventsOf)),
    /** From "letter key" to `{ title, location, description, time, reminders }`. */
    dates: () => new Map(meetings.flatMap(datesOf)),
    /** Changes one meeting, and gives `{ letter, change }`. */
    change() {
      const meeting = random.pick(meetings.slice(2).filter(({ isCancelled }) => !isCancelled));
      const [part, change] = [
        random.pick(meeting.parts),
        random.pick(['series', 'date', ...Object.keys(changes)]),
      ];
      changes[change](meeting, part, random.pick(daysOf(part)));
      meeting.sequence += 1;
      return { letter: meeting.letter, change };
    },
  };
}
