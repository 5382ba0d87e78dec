import { Platform } from 'react-native';

export const palettes = {
  light: {
    background: '#f8f9fa',
    card: '#ffffff',
    chip: '#f0f0f0',
    primary: '#006adb',
    onPrimary: '#ffffff',
    tint: '#e6f2ff',
    chosen: '#ffffff',
    hoverRing: '#a8cdf7',
    text: '#333333',
    secondary: '#666666',
    success: '#1e7e34',
    danger: '#d32535',
    warning: '#8b6800',
    info: '#117889',
    star: '#c77c00',
    border: '#909090',
    hairline: '#e6e6e6',
    scrim: '#00000080',
  },
  dark: {
    background: '#121212',
    card: '#1e1e1e',
    chip: '#2a2a2a',
    primary: '#2a91ff',
    onPrimary: '#121212',
    tint: '#14283f',
    chosen: '#14283f',
    hoverRing: '#24568c',
    text: '#e6e6e6',
    secondary: '#b3b3b3',
    success: '#28a745',
    danger: '#e56975',
    warning: '#ffc107',
    info: '#17a2b8',
    star: '#ffc107',
    border: '#696969',
    hairline: '#333333',
    scrim: '#000000b3',
  },
};

/** For members with no photo, so that a list of them can be told apart at a glance. */
export const initialsColours = {
  light: [
    { disc: '#dcebff', letters: '#0057b5' },
    { disc: '#dcf2e2', letters: '#19692c' },
    { disc: '#fdebd0', letters: '#854d00' },
    { disc: '#ebe3fb', letters: '#5f37b0' },
    { disc: '#d7f0f4', letters: '#0c6472' },
    { disc: '#fce1e8', letters: '#a82450' },
  ],
  dark: [
    { disc: '#1b3a5e', letters: '#8fc4ff' },
    { disc: '#1c3d27', letters: '#86d69b' },
    { disc: '#483314', letters: '#f5c478' },
    { disc: '#372b57', letters: '#c6b0f7' },
    { disc: '#153e45', letters: '#7fd4e2' },
    { disc: '#4d2331', letters: '#f5a3bb' },
  ],
};

export const LETTERBOX = '#000000';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20 };
export const radius = { control: 8, card: 12, pill: 999 };
export const shadow = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)' },
};

export const TOUCH_SIZE = 44;
export const WIDE_SCREEN = 900;
export const readableWidth = { width: '100%', maxWidth: 760, alignSelf: 'center' };

const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

// Inter has a family for each weight, but a browser needs the number too, for the scripts that Inter lacks.
const face = (fontFamily, fontWeight) => ({
  fontFamily,
  ...Platform.select({ web: { fontWeight } }),
});
export const faces = {
  regular: face(fonts.regular, '400'),
  semibold: face(fonts.semibold, '600'),
  bold: face(fonts.bold, '700'),
};

// Lines are at least 1.3 times the size, or stacked Vietnamese marks are cut off.
const type = (typeface, fontSize, lineHeight) => ({ ...typeface, fontSize, lineHeight });
export const typography = {
  meta: type(faces.regular, 12, 17),
  metaStrong: type(faces.semibold, 12, 17),
  body: type(faces.regular, 14, 21),
  label: type(faces.semibold, 14, 21),
  reading: type(faces.regular, 16, 24),
  title: type(faces.semibold, 16, 23),
  header: type(faces.bold, 18, 26),
  figure: type(faces.bold, 24, 32),
};
