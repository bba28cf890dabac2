import { defineMessages } from './defineMessages';

export const lessons = defineMessages({ en: {}, zh: {} });
