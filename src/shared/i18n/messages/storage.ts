import { defineMessages } from '../define-messages';

export const storage = defineMessages({
  en: {
    understood: 'Got it',
    writeFailed: {
      title: 'Your latest changes are not saved yet',
      message: 'Your phone may be full. Free up some space before you close the app.',
    },
    locked: {
      title: 'Some of your data could not be opened',
      message: 'It is untouched, but changes to it are not saved. Close the app and open it again.',
    },
    setAside: {
      title: 'Some saved data could not be read',
      message: 'It was set aside and the rest was kept. Check your address and reminders.',
    },
  },
  nl: {
    understood: 'Begrepen',
    writeFailed: {
      title: 'Je laatste wijzigingen zijn nog niet bewaard',
      message: 'Misschien is je telefoon vol. Maak plaats vrij voor je de app sluit.',
    },
    locked: {
      title: 'Een deel van je gegevens kon niet geopend worden',
      message:
        'Dat deel blijft intact, maar wijzigingen eraan worden niet bewaard. Sluit de app en open ze opnieuw.',
    },
    setAside: {
      title: 'Een deel van je gegevens was onleesbaar',
      message: 'Het is opzijgezet en de rest is behouden. Kijk je adres en herinneringen even na.',
    },
  },
  fr: {
    understood: 'Compris',
    writeFailed: {
      title: 'Vos derniers changements ne sont pas encore enregistrés',
      message:
        'Votre téléphone est peut-être plein. Libérez de la place avant de fermer l’application.',
    },
    locked: {
      title: 'Certaines données n’ont pas pu être ouvertes',
      message:
        'Elles sont intactes, mais leurs modifications ne sont pas enregistrées. Fermez l’application et rouvrez-la.',
    },
    setAside: {
      title: 'Certaines données étaient illisibles',
      message:
        'Elles ont été mises de côté et le reste est conservé. Vérifiez votre adresse et vos rappels.',
    },
  },
});
