export const API_PORT = 8000;
export const MAILBOX_PORT = 8025;
