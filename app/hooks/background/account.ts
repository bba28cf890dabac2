export function useAccountTasks(): void {}
