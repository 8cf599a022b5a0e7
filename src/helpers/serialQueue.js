/** Returns `enqueue(task)`, which runs async tasks one at a time and resolves each task's result. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
