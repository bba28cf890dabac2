import { defineMessages } from './defineMessages';

export const imageSets = defineMessages({ en: {}, zh: {} });
