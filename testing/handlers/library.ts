export const libraryHandlers = [];
