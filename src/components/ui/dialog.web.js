import { create } from 'zustand';

// `Alert` does nothing in a browser, so DialogHost draws the question.
export const useDialogStore = create(() => ({ question: null }));

export const ask = (question) =>
  new Promise((resolve) => {
    useDialogStore.getState().question?.answer(null);
    function answer(value) {
      useDialogStore.setState({ question: null });
      resolve(value);
    }
    useDialogStore.setState({ question: { ...question, answer } });
  });
