import { defineMessages } from './defineMessages';

export const stories = defineMessages({ en: {}, zh: {} });
