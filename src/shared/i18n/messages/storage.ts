import { defineMessages } from '../define-messages';

export const storage = defineMessages({ en: {}, nl: {}, fr: {} });
