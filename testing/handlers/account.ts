export const accountHandlers = [];
