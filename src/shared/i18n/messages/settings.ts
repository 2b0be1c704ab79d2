import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    subtitle: 'Make Sortenda fit your household.',
    address: 'Address',
    remindersAt: 'The day before, at {{time}}',
    remindersOff: 'Off',
    ownDaysHint: 'For rounds that the calendar lacks',
    association: {
      title: 'Waste association',
      subtitle:
        'More than one may serve your municipality. Choose the name on your bags or paper calendar.',
    },
    about: {
      title: 'About Sortenda',
      hint: 'Privacy and data sources',
      version: 'Version {{version}}',
    },
    privacy: {
      title: 'Who receives what',
      address: 'Your address',
      addressText:
        'Your calendar service, to look up your dates. Publishers of drop-off points get only your postcode or area.',
      photo: 'Your photos',
      photoText: 'Our AI helper at {{host}}, without your address or location.',
      position: 'Your location',
      positionText: 'Google Maps, only to draw the map.',
      rest: 'Everything else',
      restText: 'Stays on your phone. Whatever is sent travels encrypted.',
    },
    sources: {
      calendars: {
        title: 'Sources: calendars',
        text: 'Dates come from the service that covers your address.',
      },
      sorting: {
        title: 'Sources: sorting guide',
        text: 'Written with AI from the public rules of these bodies and of the waste associations. They have not reviewed it.',
      },
      dropPoints: {
        title: 'Sources: drop-off points',
        text: 'We combine these lists and merge points on the same spot.',
      },
      municipalities: {
        title: 'Sources: municipalities',
        text: 'We combined and corrected this data.',
      },
      noLicence: 'No licence known',
      licences: 'Licence texts',
    },
    delete: {
      row: 'Delete all my data',
      title: 'Delete everything?',
      message:
        'Your address, reminders, history, points and badges are removed from this phone. This cannot be undone.',
      confirm: 'Delete everything',
      failed: 'Not everything could be deleted.',
    },
  },
  nl: {
    subtitle: 'Stem Sortenda af op je huishouden.',
    address: 'Adres',
    remindersAt: 'De dag ervoor, om {{time}}',
    remindersOff: 'Uit',
    ownDaysHint: 'Voor rondes die in de kalender ontbreken',
    association: {
      title: 'Intercommunale',
      subtitle:
        'In je gemeente kan er meer dan één actief zijn. Kies de naam op je zakken of papieren kalender.',
    },
    about: { title: 'Over Sortenda', hint: 'Privacy en bronnen', version: 'Versie {{version}}' },
    privacy: {
      title: 'Wie krijgt wat',
      address: 'Je adres',
      addressText:
        'Je kalenderdienst, om je datums op te zoeken. Wie inzamelpunten publiceert, krijgt alleen je postcode of streek.',
      photo: 'Je foto’s',
      photoText: 'Onze AI-hulp op {{host}}, zonder je adres of locatie.',
      position: 'Je locatie',
      positionText: 'Google Maps, alleen om de kaart te tekenen.',
      rest: 'Al de rest',
      restText: 'Blijft op je telefoon. Wat verstuurd wordt, gaat versleuteld.',
    },
    sources: {
      calendars: {
        title: 'Bronnen: kalenders',
        text: 'De datums komen van de dienst die je adres bedient.',
      },
      sorting: {
        title: 'Bronnen: sorteergids',
        text: 'Met AI geschreven op basis van de openbare regels van deze organisaties en de intercommunales. Zij hebben de gids niet nagekeken.',
      },
      dropPoints: {
        title: 'Bronnen: inzamelpunten',
        text: 'We combineren deze lijsten en voegen punten op dezelfde plek samen.',
      },
      municipalities: {
        title: 'Bronnen: gemeenten',
        text: 'We hebben deze gegevens gecombineerd en verbeterd.',
      },
      noLicence: 'Geen licentie bekend',
      licences: 'Licentieteksten',
    },
    delete: {
      row: 'Wis al mijn gegevens',
      title: 'Alles wissen?',
      message:
        'Je adres, herinneringen, geschiedenis, punten en badges verdwijnen van deze telefoon. Dat kun je niet ongedaan maken.',
      confirm: 'Wis alles',
      failed: 'Niet alles kon worden gewist.',
    },
  },
  fr: {
    subtitle: 'Adaptez Sortenda à votre ménage.',
    address: 'Adresse',
    remindersAt: 'La veille, à {{time}}',
    remindersOff: 'Désactivés',
    ownDaysHint: 'Pour les tournées absentes du calendrier',
    association: {
      title: 'Intercommunale',
      subtitle:
        'Plusieurs peuvent desservir votre commune. Choisissez le nom qui figure sur vos sacs ou votre calendrier papier.',
    },
    about: {
      title: 'À propos de Sortenda',
      hint: 'Vie privée et sources',
      version: 'Version {{version}}',
    },
    privacy: {
      title: 'Qui reçoit quoi',
      address: 'Votre adresse',
      addressText:
        'Votre service de calendrier, pour trouver vos dates. Les éditeurs de points de dépôt ne reçoivent que votre code postal ou votre zone.',
      photo: 'Vos photos',
      photoText: 'Notre assistant IA sur {{host}}, sans votre adresse ni votre position.',
      position: 'Votre position',
      positionText: 'Google Maps, uniquement pour afficher la carte.',
      rest: 'Tout le reste',
      restText: 'Reste sur votre téléphone. Tout envoi est chiffré.',
    },
    sources: {
      calendars: {
        title: 'Sources : calendriers',
        text: 'Les dates viennent du service qui couvre votre adresse.',
      },
      sorting: {
        title: 'Sources : guide de tri',
        text: 'Rédigé par IA d’après les règles publiques de ces organismes et des intercommunales, qui ne l’ont pas relu.',
      },
      dropPoints: {
        title: 'Sources : points de dépôt',
        text: 'Nous combinons ces listes et regroupons les points d’un même endroit.',
      },
      municipalities: {
        title: 'Sources : communes',
        text: 'Nous avons combiné et corrigé ces données.',
      },
      noLicence: 'Aucune licence connue',
      licences: 'Textes des licences',
    },
    delete: {
      row: 'Supprimer toutes mes données',
      title: 'Tout supprimer ?',
      message:
        'Votre adresse, vos rappels, votre historique, vos points et vos badges seront effacés de ce téléphone. C’est irréversible.',
      confirm: 'Tout supprimer',
      failed: 'Tout n’a pas pu être supprimé.',
    },
  },
});
