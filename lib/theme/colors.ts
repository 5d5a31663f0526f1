import { vars } from 'nativewind';
import { Appearance } from 'react-native';
import { create } from 'zustand';

import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.light;

interface Theme {
  isDark: boolean;
  /** For what takes no class name: icons, charts and navigation. */
  colors: Record<ColorName, string>;
  /** The style that gives class names their colours in everything below it. */
  variables: ReturnType<typeof vars>;
}

function themeOf(scheme: keyof typeof tokens): Theme {
  const entries = Object.entries(tokens[scheme]);
  const colors = entries.map(([name, hsl]) => [name, `hsl(${hsl.replaceAll(' ', ', ')})`]);
  return {
    isDark: scheme === 'dark',
    colors: Object.fromEntries(colors) as Theme['colors'],
    variables: vars(Object.fromEntries(entries.map(([name, hsl]) => [`--${name}`, hsl]))),
  };
}

const THEMES = { light: themeOf('light'), dark: themeOf('dark') };

const systemTheme = (): Theme => (Appearance.getColorScheme() === 'dark' ? THEMES.dark : THEMES.light);

/** One subscription for the whole app: react-native-web's `useColorScheme` misses changes in some components. */
export const useTheme = create(systemTheme);
Appearance.addChangeListener(() => useTheme.setState(systemTheme(), true));
