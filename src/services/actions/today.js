import { listActionsDueBy } from '../db/actionLists';
import { read } from '../db/connection';
import { compareOnDay } from '../occurrences/find';
import { loadOccurrencesWithNotes } from '../occurrences/load';
import { loadOpenActionCounts } from '.';
import { toCounted } from './listed';

// More than that is a job for the Actions screen.
const MOST_ACTIONS = 10;

/**
 * The Today card: the day's `occurrences`, each with its `openCount`, and the `actions` that are due
 * or overdue, with their `count`. Today's lead, so that old ones cannot crowd them out.
 */
export async function loadToday({ today, zone }) {
  const [found, due] = await Promise.all([
    loadOccurrencesWithNotes(today, today, zone),
    read((db) => listActionsDueBy(db, today, MOST_ACTIONS)),
  ]);
  const counts = found.length > 0 ? await loadOpenActionCounts(found) : [];
  const occurrences = found.map((each, place) => ({ ...each, openCount: counts[place] }));
  return { ...toCounted(due, zone), occurrences: occurrences.sort(compareOnDay) };
}
