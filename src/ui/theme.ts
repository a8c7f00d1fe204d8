import { useColorScheme } from 'react-native';

const LIGHT = {
  ground: '#F2F2F6',
  card: '#FFFFFF',
  /** Fields, tracks and pressed rows. */
  fill: '#E9E9EE',
  separator: '#D6D6DB',
  text: '#111114',
  secondary: '#62626A',
  accent: '#A84E00',
  onAccent: '#FFFFFF',
  danger: '#C9251C',
};

const DARK: Theme = {
  ground: '#0E0E10',
  card: '#1E1E21',
  fill: '#303035',
  separator: '#3A3A3F',
  text: '#F5F5F7',
  secondary: '#A2A2AA',
  accent: '#FFB000',
  onAccent: '#1A1200',
  danger: '#FF7B72',
};

export type Theme = typeof LIGHT;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = 14;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.55;

export function useIsSystemDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useTheme(): Theme {
  return useIsSystemDark() ? DARK : LIGHT;
}
