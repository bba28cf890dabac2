import { defineMessages } from './defineMessages';

export const me = defineMessages({ en: {}, zh: {} });
