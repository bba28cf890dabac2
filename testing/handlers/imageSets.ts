export const imageSetsHandlers = [];
