export function useImageSetTasks(): void {}
