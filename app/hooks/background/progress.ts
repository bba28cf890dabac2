export function useProgressTasks(): void {}
