import { defineMessages } from '../define-messages';

export const guide = defineMessages({ en: {}, nl: {}, fr: {} });
