import { create } from 'zustand';

// `Alert` does nothing in a browser, so DialogHost draws the question.
export const useDialogStore = create(() => ({ question: null }));

const cancel = () => useDialogStore.getState().question?.answer(null);

// The browser's Back button leaves the screen that asked.
window.addEventListener('popstate', cancel);

export const ask = (question) =>
  new Promise((resolve) => {
    cancel();
    function answer(value) {
      useDialogStore.setState({ question: null });
      resolve(value);
    }
    useDialogStore.setState({ question: { ...question, answer } });
  });
