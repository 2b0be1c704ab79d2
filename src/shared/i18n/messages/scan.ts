import { defineMessages } from '../define-messages';

export const scan = defineMessages({ en: {}, nl: {}, fr: {} });
