import { defineMessages } from '../define-messages';

export const address = defineMessages({ en: {}, nl: {}, fr: {} });
