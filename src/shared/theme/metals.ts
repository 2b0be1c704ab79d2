/** The highlight and the shade of a medal's metal. */
export const metals = {
  bronze: { light: '#F6C79A', dark: '#96552A' },
  silver: { light: '#FFFFFF', dark: '#8794A3' },
  gold: { light: '#FFF0A8', dark: '#CF8A0E' },
  blank: { light: '#414B46', dark: '#222925' },
} as const;
