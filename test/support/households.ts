/**
 * Three households that start on 22 December 2026, which puts the sample calendar's holiday on
 * New Year's Day. Each moment lists what the next-collection card says, and the first reminder.
 */
export const HOUSEHOLDS = [
  {
    title: 'a house in Ghent, in Dutch',
    language: 'nl',
    textSize: '100%',
    home: { postcode: '9000', street: 'Veldstraat', houseNumber: '12' },
    newHome: { postcode: '9040', street: 'Kerkstraat', houseNumber: '5' },
    offlineBanner: /Je bent offline.*Bijgewerkt op 18 augustus/,
    closingNotice: '2027-07-03 19:00 · Je herinneringen lopen af',
    sees: {
      firstDay: ['Morgen, Woensdag 23 december, PMD', '2026-12-22 19:00 · Morgen: PMD'],
      holiday: [
        'Morgen, Zaterdag 2 januari, Restafval, Verplaatst van vrijdag 1 januari',
        '2027-01-01 19:00 · Morgen: Restafval',
      ],
      spring: ['Woensdag 31 maart, PMD', '2027-03-30 19:00 · Morgen: PMD'],
      springReminded: ['Morgen, Woensdag 31 maart', '2027-04-01 19:00 · Morgen: Restafval'],
      moved: ['Over 4 dagen, Zaterdag 8 mei, Restafval', '2027-05-07 19:00 · Morgen: Restafval'],
      reopened: ['Donderdag 19 augustus, PMD', '2027-08-18 19:00 · Morgen: PMD'],
      offline: ['Zaterdag 28 augustus, Restafval', '2027-08-27 19:00 · Morgen: Restafval'],
      autumn: [
        'Donderdag 4 november, Papier en karton, Glas',
        '2027-11-03 19:00 · Morgen: Papier en karton',
      ],
      autumnReminded: ['Morgen, Donderdag 4 november', '2027-11-05 19:00 · Morgen: Restafval'],
      yearEnd: ['Morgen, Zaterdag 1 januari, Restafval', '2027-12-31 19:00 · Morgen: Restafval'],
    },
  },
  {
    title: 'a Brussels flat with an evening round, in English',
    language: 'en',
    textSize: '100%',
    home: { postcode: '1050', street: 'Avenue du Parc', houseNumber: '40 box 3' },
    newHome: { postcode: '1040', street: 'Schoolstraat', houseNumber: '8/2' },
    offlineBanner: /You are offline.*Last updated 18 August/,
    closingNotice: '2027-07-02 19:00 · Your reminders are running out',
    sees: {
      firstDay: [
        'Wednesday 23 December, PMD, Residual waste, between 18:00 and 20:00',
        '2026-12-22 19:00 · Tomorrow: PMD',
      ],
      holiday: [
        'Tomorrow, Saturday 2 January, Paper and cardboard, Food waste, the evening before',
        '2027-01-01 19:00 · Tomorrow: Paper and cardboard',
      ],
      spring: ['Wednesday 31 March, PMD', '2027-03-30 19:00 · Tomorrow: PMD'],
      springReminded: [
        'Wednesday 31 March, Reminder: tomorrow at 18:00',
        '2027-03-31 18:00 · Put out now: PMD, Residual waste',
      ],
      moved: ['In 2 days, Thursday 6 May, PMD', '2027-05-05 19:00 · Tomorrow: PMD'],
      reopened: ['Thursday 19 August, PMD', '2027-08-18 19:00 · Tomorrow: PMD'],
      offline: ['Thursday 26 August, PMD', '2027-08-25 19:00 · Tomorrow: PMD'],
      autumn: ['Thursday 4 November, PMD', '2027-11-03 19:00 · Tomorrow: PMD'],
      autumnReminded: [
        'Thursday 4 November, Reminder: tomorrow at 18:00',
        '2027-11-04 18:00 · Put out now: PMD, Residual waste',
      ],
      yearEnd: ['Sunday 2 January, Food waste', '2028-01-01 19:00 · Tomorrow: Paper and cardboard'],
    },
  },
  {
    title: 'a Walloon village, in French with text at 200%',
    language: 'fr',
    textSize: '200%',
    home: { postcode: '5340', street: 'Rue de l’Église', houseNumber: '7 bte 2' },
    newHome: { postcode: '6980', street: 'Rue du Moulin', houseNumber: '21' },
    offlineBanner: /Vous êtes hors ligne.*Mis à jour le 18 août/,
    closingNotice: '2027-07-03 19:00 · Vos rappels touchent à leur fin',
    sees: {
      firstDay: ['Demain, Mercredi 23 décembre, PMC', '2026-12-22 19:00 · Demain : PMC'],
      holiday: [
        'Demain, Samedi 2 janvier, Déchets résiduels, Remplace celle du vendredi 1er janvier',
        '2027-01-01 19:00 · Demain : Déchets résiduels',
      ],
      spring: ['Mercredi 31 mars, PMC', '2027-03-30 19:00 · Demain : PMC'],
      springReminded: ['Demain, Mercredi 31 mars', '2027-04-01 19:00 · Demain : Déchets résiduels'],
      moved: ['Dans 4 jours, Samedi 8 mai', '2027-05-07 19:00 · Demain : Déchets résiduels'],
      reopened: ['Jeudi 19 août, PMC', '2027-08-18 19:00 · Demain : PMC'],
      offline: ['Samedi 28 août', '2027-08-27 19:00 · Demain : Déchets résiduels'],
      autumn: ['Jeudi 4 novembre, Verre', '2027-11-03 19:00 · Demain : Papiers-cartons'],
      autumnReminded: ['Demain, Jeudi 4 novembre', '2027-11-05 19:00 · Demain : Déchets résiduels'],
      yearEnd: ['Demain, Samedi 1er janvier', '2027-12-31 19:00 · Demain : Déchets résiduels'],
    },
  },
];
