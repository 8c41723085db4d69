export const onSources = { role: 'employee', topics: ['sources'] } as const;

/** For a route that counts tasks, or makes them. */
export const onSourcesAndTasks = { role: 'employee', topics: ['sources', 'tasks'] } as const;
