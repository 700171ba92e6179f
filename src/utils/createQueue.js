/** Returns `enqueue(task)`. Tasks run one at a time, and a failed one does not stop the rest. */
export function createQueue() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
