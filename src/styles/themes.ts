import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { serif } from './fonts';

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, ...(/^(body|default)/.test(variant) ? serif.regular : serif.semibold), letterSpacing: 0 },
  ]),
) as MD3Theme['fonts'];

const light: MD3Theme = {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#17633A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#B2E0BF',
    onPrimaryContainer: '#082414',
    secondary: '#A0441F',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#FCE0D3',
    onSecondaryContainer: '#3D1505',
    tertiary: '#6B5A12',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#F4E8B8',
    onTertiaryContainer: '#241D00',
    background: '#FAFBF4',
    onBackground: '#1A1F1A',
    surface: '#FAFBF4',
    onSurface: '#1A1F1A',
    surfaceVariant: '#E0E8DC',
    onSurfaceVariant: '#435046',
    outline: '#6F7B70',
    outlineVariant: '#C2CCBF',
    inverseSurface: '#29312A',
    inverseOnSurface: '#EFF2EA',
    inversePrimary: '#8AD6A3',
    surfaceDisabled: 'rgba(26, 31, 26, 0.12)',
    onSurfaceDisabled: 'rgba(26, 31, 26, 0.38)',
    backdrop: 'rgba(20, 28, 22, 0.5)',
    elevation: {
      level0: 'transparent',
      level1: '#F0F5EB',
      level2: '#E9F1E5',
      level3: '#E2EDDF',
      level4: '#DFEBDD',
      level5: '#DAE8D8',
    },
  },
};

const dark: MD3Theme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#8AD6A3',
    onPrimary: '#04361B',
    primaryContainer: '#1C4A2E',
    onPrimaryContainer: '#C4F0D0',
    secondary: '#F7B296',
    onSecondary: '#521C06',
    secondaryContainer: '#5E2810',
    onSecondaryContainer: '#FCE0D3',
    tertiary: '#DCC877',
    onTertiary: '#382F00',
    tertiaryContainer: '#4A3F0B',
    onTertiaryContainer: '#F4E8B8',
    background: '#141915',
    onBackground: '#E3E6DE',
    surface: '#141915',
    onSurface: '#E3E6DE',
    surfaceVariant: '#333F36',
    onSurfaceVariant: '#BCC8BB',
    outline: '#879386',
    outlineVariant: '#3C483E',
    inverseSurface: '#E3E6DE',
    inverseOnSurface: '#29312A',
    inversePrimary: '#17633A',
    surfaceDisabled: 'rgba(227, 230, 222, 0.12)',
    onSurfaceDisabled: 'rgba(227, 230, 222, 0.38)',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: '#1B231C',
      level2: '#1F2921',
      level3: '#232F25',
      level4: '#253227',
      level5: '#28372B',
    },
  },
};

export const themes = { light, dark };

/** Grounds and inks for recipes without a photo: sage, clay, saffron, plum, slate and olive. */
export const PLATE_COLORS = {
  light: [
    { ground: '#CFE6D2', ink: '#1F5A37' },
    { ground: '#F6D8C8', ink: '#8C3B18' },
    { ground: '#F3E4AF', ink: '#6B5408' },
    { ground: '#EAD5DF', ink: '#7A2F52' },
    { ground: '#D0E2E6', ink: '#1F5562' },
    { ground: '#E0E4BC', ink: '#4C5613' },
  ],
  dark: [
    { ground: '#22402D', ink: '#B4E3C1' },
    { ground: '#4D2C1D', ink: '#F7C4AC' },
    { ground: '#453A15', ink: '#EDDB98' },
    { ground: '#432836', ink: '#EDC2D6' },
    { ground: '#203B42', ink: '#B4DAE3' },
    { ground: '#363C1B', ink: '#D6DE9F' },
  ],
} as const;
