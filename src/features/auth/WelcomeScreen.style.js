import { StyleSheet } from 'react-native';
import { lightTheme } from '../../styles/theme.js';

// The hero has the colours of the app icon in both themes.
export const HERO_FOREGROUND = lightTheme.colors.onBrand;

export const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    hero: {
      marginTop: spacing.lg,
      overflow: 'hidden',
      borderRadius: radius.sheet,
      backgroundColor: lightTheme.colors.brand,
    },
    tallHero: { flexGrow: 1, justifyContent: 'space-evenly' },
    heroText: { padding: 20 },
    drawing: { aspectRatio: 360 / 124 },
  });
