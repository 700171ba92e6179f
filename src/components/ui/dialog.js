import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useDialogStore = create(() => ({ question: null }));

let questionCount = 0;

export const cancelQuestion = () => useDialogStore.getState().question?.answer(null);

/**
 * Asks `{ title, message, choices, cancelLabel }` in place of any open question. Resolves to the
 * `value` of the chosen `{ label, detail, value, isDestructive }`, or to null.
 */
export const ask = (question) =>
  new Promise((resolve) => {
    cancelQuestion();
    Keyboard.dismiss();
    function answer(value) {
      useDialogStore.setState({ question: null });
      resolve(value);
    }
    questionCount += 1;
    useDialogStore.setState({ question: { ...question, id: questionCount, answer } });
  });
