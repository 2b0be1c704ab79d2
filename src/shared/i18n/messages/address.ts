import { defineMessages } from '../define-messages';

export const address = defineMessages({
  en: {
    postcode: {
      title: 'Your postcode',
      subtitle: 'Collection days and sorting rules differ from town to town.',
      label: 'Postcode',
      placeholder: 'For example 9000',
    },
    municipality: {
      title: 'Your municipality',
      subtitle_one: 'This is the municipality for {{postcode}}.',
      subtitle_other: 'Postcode {{postcode}} is shared. Choose your municipality.',
      label: 'Municipality',
      association: 'Sets the sorting rules where you live',
    },
    street: {
      title: 'Your street',
      subtitle: 'Type the name, then pick it from the list.',
      label: 'Street',
      skip: 'Skip for now',
      waiting: 'Type at least {{letters}} letters.',
      searching: 'Looking for your street…',
      more: 'Keep typing to find other streets.',
      offline: 'You are offline. Connect to find your street, or skip it for now.',
      'not-found':
        'No such street found in {{postcode}}. Try part of the name, or skip it for now.',
      'no-calendar':
        'No calendar is published for {{postcode}}. Skip this step: you can add your own collection days.',
      failed: 'We could not reach the calendar service.',
    },
    houseNumber: {
      title: 'Your house number',
      subtitle: 'In long streets the collection day can depend on it.',
      label: 'House number',
      placeholder: 'For example 12A',
    },
    problem: {
      postcodeMalformed: 'A Belgian postcode has 4 digits, from 1000 to 9999.',
      postcodeInstitutional: 'This postcode belongs to an institution. Enter the one of your home.',
      postcodeUnknown: 'No Belgian municipality has this postcode.',
      houseNumberMalformed: 'Start with the number, such as 12 or 12A.',
    },
  },
  nl: {
    postcode: {
      title: 'Je postcode',
      subtitle: 'Ophaaldagen en sorteerregels verschillen per gemeente.',
      label: 'Postcode',
      placeholder: 'Bijvoorbeeld 9000',
    },
    municipality: {
      title: 'Je gemeente',
      subtitle_one: 'Dit is de gemeente van postcode {{postcode}}.',
      subtitle_other: 'Postcode {{postcode}} wordt gedeeld. Kies je gemeente.',
      label: 'Gemeente',
      association: 'Bepaalt de sorteerregels waar jij woont',
    },
    street: {
      title: 'Je straat',
      subtitle: 'Typ de naam en kies je straat uit de lijst.',
      label: 'Straat',
      skip: 'Voorlopig overslaan',
      waiting: 'Typ minstens {{letters}} letters.',
      searching: 'We zoeken je straat…',
      more: 'Typ verder om andere straten te vinden.',
      offline:
        'Je bent offline. Maak verbinding om je straat te zoeken, of sla dit voorlopig over.',
      'not-found':
        'Die straat vinden we niet in {{postcode}}. Probeer een deel van de naam, of sla dit voorlopig over.',
      'no-calendar':
        'Voor {{postcode}} is geen kalender gepubliceerd. Sla deze stap over: je kunt zelf ophaaldagen toevoegen.',
      failed: 'We konden de kalenderdienst niet bereiken.',
    },
    houseNumber: {
      title: 'Je huisnummer',
      subtitle: 'In lange straten kan de ophaaldag ervan afhangen.',
      label: 'Huisnummer',
      placeholder: 'Bijvoorbeeld 12A',
    },
    problem: {
      postcodeMalformed: 'Een Belgische postcode heeft 4 cijfers, van 1000 tot 9999.',
      postcodeInstitutional: 'Deze postcode hoort bij een instelling. Vul die van je woning in.',
      postcodeUnknown: 'Geen enkele Belgische gemeente heeft deze postcode.',
      houseNumberMalformed: 'Begin met het nummer, zoals 12 of 12A.',
    },
  },
  fr: {
    postcode: {
      title: 'Votre code postal',
      subtitle: 'Les jours de collecte et les règles de tri varient selon la commune.',
      label: 'Code postal',
      placeholder: 'Par exemple 5000',
    },
    municipality: {
      title: 'Votre commune',
      subtitle_one: 'Voici la commune du code postal {{postcode}}.',
      subtitle_other: 'Le code postal {{postcode}} est partagé. Choisissez votre commune.',
      label: 'Commune',
      association: 'Fixe les règles de tri chez vous',
    },
    street: {
      title: 'Votre rue',
      subtitle: 'Tapez son nom, puis choisissez-la dans la liste.',
      label: 'Rue',
      skip: 'Passer pour l’instant',
      waiting: 'Tapez au moins {{letters}} lettres.',
      searching: 'Recherche de votre rue…',
      more: 'Continuez à taper pour trouver d’autres rues.',
      offline:
        'Vous êtes hors ligne. Connectez-vous pour trouver votre rue, ou passez cette étape.',
      'not-found':
        'Cette rue est introuvable à {{postcode}}. Essayez une partie du nom, ou passez cette étape.',
      'no-calendar':
        'Aucun calendrier n’est publié pour {{postcode}}. Passez cette étape : vous pourrez ajouter vos propres jours de collecte.',
      failed: 'Le service du calendrier est injoignable.',
    },
    houseNumber: {
      title: 'Votre numéro',
      subtitle: 'Dans une longue rue, le jour de collecte peut en dépendre.',
      label: 'Numéro',
      placeholder: 'Par exemple 12A',
    },
    problem: {
      postcodeMalformed: 'Un code postal belge compte 4 chiffres, de 1000 à 9999.',
      postcodeInstitutional:
        'Ce code postal est celui d’une institution. Indiquez celui de votre domicile.',
      postcodeUnknown: 'Aucune commune belge n’a ce code postal.',
      houseNumberMalformed: 'Commencez par le numéro, comme 12 ou 12A.',
    },
  },
});
