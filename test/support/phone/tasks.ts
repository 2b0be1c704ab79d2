const AVAILABLE = 2;

export function createTasks() {
  const tasks = new Map();
  const results = [];
  let execute;

  const modules = {
    ExpoBackgroundTask: {
      getStatusAsync: async () => AVAILABLE,
      registerTaskAsync: async (name, options) => tasks.set(name, options),
      unregisterTaskAsync: async (name) => tasks.delete(name),
    },
    ExpoTaskManager: {
      __expo_module_name__: 'ExpoTaskManager',
      addListener: (_event, listener) => (execute = listener),
      isTaskRegisteredAsync: async (name) => tasks.has(name),
      notifyTaskFinishedAsync: async (_name, { result }) => results.push(result),
    },
  };

  /** Runs every registered task and gives what each reported. */
  async function runTasks() {
    for (const taskName of tasks.keys()) await execute({ executionInfo: { taskName } });
    return results.splice(0);
  }

  return { modules, tasks, runTasks };
}
