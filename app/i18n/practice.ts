import { defineMessages } from './defineMessages';

export const practice = defineMessages({ en: {}, zh: {} });
