export function useStoryTasks(): void {}
