import { defineMessages } from '../define-messages';

export const rewards = defineMessages({ en: {}, nl: {}, fr: {} });
