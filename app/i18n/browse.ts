import { defineMessages } from './defineMessages';

export const browse = defineMessages({ en: {}, zh: {} });
