import { defineMessages } from '../define-messages';

export const scan = defineMessages({
  en: {
    title: 'Which bin?',
    subtitle: 'Answers follow the rules where you live.',
    offline: 'You are offline. Photos need a connection; search still works.',
    recent: 'Recent',
    common: 'Often asked',
    search: {
      label: 'Search an item',
      placeholder: 'Pizza box, PP 5…',
      keepTyping: 'Keep typing…',
      didYouMean: 'Did you mean',
      others: 'Other matches',
      tooLong: 'A search has at most {{limit}} characters. Just name the item.',
      none: {
        title: 'Not in the guide',
        message: 'Try another word, browse the categories, or ask locally.',
      },
    },
    capture: {
      title: 'Show us the item',
      hint: 'One item, in good light, works best.',
      camera: 'Take a photo',
      gallery: 'Choose from gallery',
    },
    consent: {
      title: 'Where your photo goes',
      message:
        'A smaller copy goes encrypted to our AI helper at {{host}}, without your address or location. Sortenda does not keep it.',
      accept: 'Agree and continue',
    },
    classifying: 'Looking at your photo…',
    wrong: 'Wrong? Search instead',
    searchInstead: 'Search instead',
    another: 'Scan another item',
    unsure: {
      title: 'Not sure',
      message: 'It could be one of these. Search by name to be certain.',
      withGuess:
        'Our best guess is “{{item}}” ({{percent}}% sure). Choose a bin, or search by name.',
      unnamed: 'Unknown item',
    },
    problem: {
      denied: {
        title: 'No access to the camera',
        message: 'Allow it in your phone’s settings, or search by name.',
      },
      unreadable: {
        title: 'That photo did not work',
        message: 'Take or choose another one, or search by name.',
      },
      misconfigured: {
        title: 'Photo sorting is not available',
        message: 'Search by name: the whole guide is on your phone.',
      },
      'no-answer': { title: 'Try again or search', message: 'We got no answer for this photo.' },
    },
  },
  nl: {
    title: 'Waar hoort het?',
    subtitle: 'Het antwoord volgt de regels bij jou.',
    offline: 'Je bent offline. Voor foto’s heb je verbinding nodig; zoeken werkt wel.',
    recent: 'Recent',
    common: 'Vaak gezocht',
    search: {
      label: 'Zoek een voorwerp',
      placeholder: 'Pizzadoos, PP 5…',
      keepTyping: 'Typ verder…',
      didYouMean: 'Bedoelde je',
      others: 'Andere resultaten',
      tooLong: 'Een zoekopdracht telt hoogstens {{limit}} tekens. Noem gewoon het voorwerp.',
      none: {
        title: 'Niet in de gids',
        message: 'Probeer een ander woord, blader door de categorieën of vraag het lokaal na.',
      },
    },
    capture: {
      title: 'Toon ons wat het is',
      hint: 'Eén voorwerp in goed licht werkt het best.',
      camera: 'Neem een foto',
      gallery: 'Kies uit je galerij',
    },
    consent: {
      title: 'Waar je foto naartoe gaat',
      message:
        'Een verkleinde kopie gaat versleuteld naar onze AI-hulp op {{host}}, zonder je adres of locatie. Sortenda bewaart ze niet.',
      accept: 'Akkoord, ga verder',
    },
    classifying: 'We bekijken je foto…',
    wrong: 'Fout? Zoek op naam',
    searchInstead: 'Zoek op naam',
    another: 'Scan iets anders',
    unsure: {
      title: 'Niet zeker',
      message: 'Het kan een van deze zijn. Zoek op naam om zeker te zijn.',
      withGuess: 'Onze beste gok is ‘{{item}}’ ({{percent}}% zeker). Kies zelf, of zoek op naam.',
      unnamed: 'Onbekend voorwerp',
    },
    problem: {
      denied: {
        title: 'Geen toegang tot de camera',
        message: 'Sta het toe in de instellingen van je telefoon, of zoek op naam.',
      },
      unreadable: {
        title: 'Die foto lukte niet',
        message: 'Neem of kies een andere, of zoek op naam.',
      },
      misconfigured: {
        title: 'Sorteren met een foto kan nu niet',
        message: 'Zoek op naam: de hele gids staat op je telefoon.',
      },
      'no-answer': {
        title: 'Probeer opnieuw of zoek',
        message: 'We kregen geen antwoord voor deze foto.',
      },
    },
  },
  fr: {
    title: 'Où le jeter ?',
    subtitle: 'La réponse suit les règles de chez vous.',
    offline: 'Vous êtes hors ligne. Les photos demandent une connexion ; la recherche fonctionne.',
    recent: 'Récents',
    common: 'Souvent cherchés',
    search: {
      label: 'Chercher un objet',
      placeholder: 'Frigolite, PP 5…',
      keepTyping: 'Continuez à taper…',
      didYouMean: 'Vouliez-vous dire',
      others: 'Autres résultats',
      tooLong: 'Une recherche compte au plus {{limit}} caractères. Nommez simplement l’objet.',
      none: {
        title: 'Pas dans le guide',
        message: 'Essayez un autre mot, parcourez les catégories ou renseignez-vous localement.',
      },
    },
    capture: {
      title: 'Montrez-nous l’objet',
      hint: 'De préférence seul et bien éclairé.',
      camera: 'Prendre une photo',
      gallery: 'Choisir dans la galerie',
    },
    consent: {
      title: 'Où va votre photo',
      message:
        'Une copie réduite est envoyée chiffrée à notre assistant IA sur {{host}}, sans votre adresse ni votre position. Sortenda ne la conserve pas.',
      accept: 'Accepter et continuer',
    },
    classifying: 'Analyse de votre photo…',
    wrong: 'Erreur ? Chercher par nom',
    searchInstead: 'Chercher par nom',
    another: 'Scanner un autre objet',
    unsure: {
      title: 'Pas sûr',
      message: 'Voici trois possibilités. Cherchez par nom pour en avoir le cœur net.',
      withGuess: 'Peut-être « {{item}} » (sûr à {{percent}} %). Choisissez, ou cherchez par nom.',
      unnamed: 'Objet inconnu',
    },
    problem: {
      denied: {
        title: 'Pas d’accès à l’appareil photo',
        message: 'Autorisez-le dans les réglages du téléphone, ou cherchez par nom.',
      },
      unreadable: {
        title: 'Cette photo n’a pas fonctionné',
        message: 'Prenez-en une autre, ou cherchez par nom.',
      },
      misconfigured: {
        title: 'Le tri par photo est indisponible',
        message: 'Cherchez par nom : tout le guide est sur votre téléphone.',
      },
      'no-answer': {
        title: 'Réessayez ou cherchez',
        message: 'Nous n’avons pas reçu de réponse pour cette photo.',
      },
    },
  },
});
