export const progressHandlers = [];
