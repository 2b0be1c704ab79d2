import { defineMessages } from '../define-messages';

export const ownDays = defineMessages({ en: {}, nl: {}, fr: {} });
