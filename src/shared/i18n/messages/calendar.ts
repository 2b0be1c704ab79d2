import { defineMessages } from '../define-messages';

export const calendar = defineMessages({
  en: {
    next: 'Next collection',
    inDays: 'in {{days}} days',
    ownDay: 'Your own collection day.',
    showMore: 'Show later dates',
    view: { label: 'View', list: 'List', month: 'Month' },
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    loading: 'Getting your calendar…',
    refresh: 'Refresh',
    export: 'Add to my calendar',
    lastUpdated: 'Last updated {{date}} at {{time}}',
    knownUntil: 'Dates are known until {{date}}.',
    knownUntilYearEnd: 'Dates are known until {{date}}. Next year is not published yet.',
    derived: {
      message:
        'These dates follow your weekly round. Holiday changes and the orange bag can be missing.',
      open: 'See the official calendar',
    },
    reminderSettings: 'Open reminder settings',
    setAddress: 'Set address',
    checkAddress: 'Check my address',
    addOwnDays: 'Add my own collection day',
    ownDaysOnly: 'These are your own collection days.',
    problem: {
      'no-address': {
        title: 'No street set yet',
        message: 'Add your street to see when the truck comes and to get reminders.',
      },
      'no-calendar': {
        title: 'No calendar available for this street',
        message:
          'It may not be published yet. You can add your own days; sorting and the map work as usual.',
      },
      'street-not-found': {
        title: 'Street not found',
        message: 'The calendar service no longer knows this street. Please choose it again.',
      },
      'number-not-found': {
        title: 'House number not found',
        message: 'The calendar service does not know this number in your street.',
      },
      offline: {
        title: 'You are offline',
        message: 'Your calendar loads as soon as you are connected.',
      },
      unreachable: {
        title: 'Could not update the calendar',
        message: 'The calendar service is not answering properly at the moment.',
      },
    },
  },
  nl: {
    next: 'Volgende ophaling',
    inDays: 'over {{days}} dagen',
    ownDay: 'Je eigen ophaaldag.',
    showMore: 'Toon latere datums',
    view: { label: 'Weergave', list: 'Lijst', month: 'Maand' },
    previousMonth: 'Vorige maand',
    nextMonth: 'Volgende maand',
    loading: 'We halen je kalender op…',
    refresh: 'Vernieuwen',
    export: 'Zet in mijn agenda',
    lastUpdated: 'Bijgewerkt op {{date}} om {{time}}',
    knownUntil: 'De datums zijn bekend tot {{date}}.',
    knownUntilYearEnd: 'De datums zijn bekend tot {{date}}. Volgend jaar is nog niet gepubliceerd.',
    derived: {
      message:
        'Deze datums volgen je wekelijkse ronde. Wijzigingen op feestdagen en de oranje zak kunnen ontbreken.',
      open: 'Bekijk de officiële kalender',
    },
    reminderSettings: 'Naar de instellingen',
    setAddress: 'Adres instellen',
    checkAddress: 'Kijk mijn adres na',
    addOwnDays: 'Eigen ophaaldag toevoegen',
    ownDaysOnly: 'Dit zijn je eigen ophaaldagen.',
    problem: {
      'no-address': {
        title: 'Nog geen straat gekozen',
        message:
          'Voeg je straat toe om te zien wanneer de vuilniswagen komt en herinneringen te krijgen.',
      },
      'no-calendar': {
        title: 'Geen kalender beschikbaar voor deze straat',
        message:
          'Misschien is hij nog niet gepubliceerd. Je kunt zelf dagen toevoegen; sorteren en de kaart werken gewoon.',
      },
      'street-not-found': {
        title: 'Straat niet gevonden',
        message: 'De kalenderdienst kent deze straat niet meer. Kies ze opnieuw.',
      },
      'number-not-found': {
        title: 'Huisnummer niet gevonden',
        message: 'De kalenderdienst kent dit nummer niet in je straat.',
      },
      offline: {
        title: 'Je bent offline',
        message: 'Je kalender verschijnt zodra je verbinding hebt.',
      },
      unreachable: {
        title: 'De kalender kon niet worden bijgewerkt',
        message: 'De kalenderdienst antwoordt nu niet zoals het hoort.',
      },
    },
  },
  fr: {
    next: 'Prochaine collecte',
    inDays: 'dans {{days}} jours',
    ownDay: 'Votre propre jour de collecte.',
    showMore: 'Voir les dates suivantes',
    view: { label: 'Affichage', list: 'Liste', month: 'Mois' },
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    loading: 'Chargement de votre calendrier…',
    refresh: 'Actualiser',
    export: 'Ajouter à mon agenda',
    lastUpdated: 'Mis à jour le {{date}} à {{time}}',
    knownUntil: 'Les dates sont connues jusqu’au {{date}}.',
    knownUntilYearEnd:
      'Les dates sont connues jusqu’au {{date}}. L’année prochaine n’est pas encore publiée.',
    derived: {
      message:
        'Ces dates suivent votre tournée hebdomadaire. Les changements des jours fériés et le sac orange peuvent manquer.',
      open: 'Voir le calendrier officiel',
    },
    reminderSettings: 'Ouvrir les réglages',
    setAddress: 'Indiquer mon adresse',
    checkAddress: 'Vérifier mon adresse',
    addOwnDays: 'Ajouter mon jour de collecte',
    ownDaysOnly: 'Voici vos propres jours de collecte.',
    problem: {
      'no-address': {
        title: 'Pas encore de rue',
        message: 'Ajoutez votre rue pour savoir quand passe le camion et recevoir des rappels.',
      },
      'no-calendar': {
        title: 'Aucun calendrier disponible pour cette rue',
        message:
          'Il n’est peut-être pas encore publié. Ajoutez vos propres jours ; le tri et la carte fonctionnent normalement.',
      },
      'street-not-found': {
        title: 'Rue introuvable',
        message: 'Le service du calendrier ne connaît plus cette rue. Choisissez-la à nouveau.',
      },
      'number-not-found': {
        title: 'Numéro introuvable',
        message: 'Le service du calendrier ne connaît pas ce numéro dans votre rue.',
      },
      offline: {
        title: 'Vous êtes hors ligne',
        message: 'Votre calendrier s’affichera dès le retour de la connexion.',
      },
      unreachable: {
        title: 'Mise à jour du calendrier impossible',
        message: 'Le service du calendrier ne répond pas correctement pour le moment.',
      },
    },
  },
});
