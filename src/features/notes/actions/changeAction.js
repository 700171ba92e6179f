import { keepInLists } from '../../../hooks/queries/actions';
import { changeNoteBody } from '../../../hooks/queries/notes';
import { lineOfAction } from '../../../services/actions';
import { withDue, withTick } from '../../../utils/noteLines';

export async function tickAction(action, isDone) {
  keepInLists(action, isDone);
  try {
    await changeNoteBody(action.noteId, (body) =>
      withTick(body, lineOfAction(body, action), isDone),
    );
  } catch (error) {
    keepInLists(action, !isDone);
    throw error;
  }
}

export const setActionDay = (action, day) =>
  changeNoteBody(action.noteId, (body) => withDue(body, lineOfAction(body, action), day));
