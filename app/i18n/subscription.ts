import { defineMessages } from './defineMessages';

export const subscription = defineMessages({ en: {}, zh: {} });
