import { defineMessages } from '../define-messages';

export const onboarding = defineMessages({
  en: {
    welcome: {
      tagline: 'The right bag, on the right day.',
      calendar: { title: 'Never miss the truck', text: 'Your street’s calendar, with a reminder.' },
      scan: { title: 'Know the right bin', text: 'Snap or search anything, by local rules.' },
      badges: { title: 'Become a Sorting Hero', text: 'Earn points and fill your Recycle-Dex.' },
      start: 'Get started',
    },
    reminderTime: {
      title: 'When shall we remind you?',
      subtitle: 'The reminder comes the day before each collection.',
    },
    permission: {
      title: 'Allow reminders',
      subtitle: 'We only notify you about your collections. You choose which in Settings.',
      exampleTitle: 'Tomorrow: PMD',
      exampleText: 'This is how a reminder looks.',
      allow: 'Turn on reminders',
      decline: 'Not now',
    },
  },
  nl: {
    welcome: {
      tagline: 'De juiste zak, op de juiste dag.',
      calendar: {
        title: 'Mis geen ophaling meer',
        text: 'De kalender van je straat, met herinnering.',
      },
      scan: { title: 'Weet wat waar hoort', text: 'Scan of zoek alles, volgens lokale regels.' },
      badges: { title: 'Word een Sorteerheld', text: 'Verdien punten en vul je Recycle-Dex.' },
      start: 'Aan de slag',
    },
    reminderTime: {
      title: 'Wanneer wil je een seintje?',
      subtitle: 'De herinnering komt de dag voor elke ophaling.',
    },
    permission: {
      title: 'Sta meldingen toe',
      subtitle:
        'Je krijgt alleen meldingen over je ophalingen. Welke, dat kies je in Instellingen.',
      exampleTitle: 'Morgen: PMD',
      exampleText: 'Zo ziet een herinnering eruit.',
      allow: 'Zet herinneringen aan',
      decline: 'Niet nu',
    },
  },
  fr: {
    welcome: {
      tagline: 'Le bon sac, le bon jour.',
      calendar: {
        title: 'Ne ratez plus le camion',
        text: 'Le calendrier de votre rue, avec rappel.',
      },
      scan: { title: 'Triez sans hésiter', text: 'Photo ou recherche, selon les règles locales.' },
      badges: { title: 'Devenez un Héros du tri', text: 'Des points et un Recycle-Dex à remplir.' },
      start: 'Commencer',
    },
    reminderTime: {
      title: 'Quand vous prévenir ?',
      subtitle: 'Le rappel arrive la veille de chaque collecte.',
    },
    permission: {
      title: 'Autorisez les rappels',
      subtitle:
        'Nous ne vous prévenons que pour vos collectes. Vous choisissez lesquelles dans les Réglages.',
      exampleTitle: 'Demain : PMC',
      exampleText: 'Voici à quoi ressemble un rappel.',
      allow: 'Activer les rappels',
      decline: 'Pas maintenant',
    },
  },
});
