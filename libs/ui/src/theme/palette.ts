export const palette = {
  transparent: 'transparent',
  black: '#000000',
  white: '#FFFFFF',

  gray25: '#F8F9FA',
  gray50: '#F5F7F8',
  gray100: '#E9ECEF',
  gray200: '#DEE2E6',
  gray300: '#ADB5BD',
  gray400: '#6C737B',
  gray500: '#636A71',
  gray600: '#495057',
  gray650: '#41474E',
  gray700: '#3B4147',
  gray750: '#343A40',
  gray800: '#2C3136',
  gray900: '#212529',

  teal50: '#DDF6EE',
  teal300: '#20C9A8',
  teal600: '#037A7C',
  teal800: '#12403A',
  teal900: '#02261F',

  red50: '#FFEDED',
  red300: '#FF8787',
  red600: '#C92A2A',
  red800: '#472A2D',
  red900: '#360A0A',

  green50: '#E6F7E9',
  green300: '#69DB7C',
  green600: '#237A37',
  green800: '#233F2D',

  amber50: '#FFF4DB',
  amber300: '#FFD43B',
  amber600: '#9A5B00',
  amber800: '#403823',
};

/** Tile colours are the same in both themes. */
export const tileColors = {
  red: '#F03E3E',
  orange: '#F76707',
  amber: '#F59F00',
  green: '#37B24D',
  teal: '#049B8F',
  blue: '#1C7ED6',
  violet: '#7950F2',
  pink: '#D6336C',
} as const;
