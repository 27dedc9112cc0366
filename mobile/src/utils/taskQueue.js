/** Returns `runTask(task) => Promise`, which starts each async `task` after the previous one has settled. */
export const createTaskQueue = () => {
  let previousTask = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
};
