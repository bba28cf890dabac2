export const storiesHandlers = [];
