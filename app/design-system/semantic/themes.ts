import { palette } from '../primitives/palette';
import type { ColorScheme, Theme } from './roles';

const sharedColors = {
  accent: palette.amber400,
  accentControl: palette.amber500,
  onAccent: palette.amber950,
  success: palette.green400,
  onSuccess: palette.green950,
  danger: palette.red400,
  onDanger: palette.red950,
  onToolbar: palette.white,
  onToolbarSecondary: palette.neutral300,
};

const light: Theme = {
  scheme: 'light',
  colors: {
    ...sharedColors,
    background: palette.white,
    surface: palette.neutral50,
    surfaceNested: palette.white,
    surfaceSelected: palette.white,
    imageBackground: palette.white,
    control: palette.neutral100,
    waveformInactive: palette.neutral400,
    textPrimary: palette.neutral900,
    textSecondary: palette.neutral600,
    accentForeground: palette.amber700,
    recordingAccent: palette.violet600,
    onRecordingAccent: palette.white,
    successText: palette.green700,
    dangerText: palette.red700,
    toolbarBackground: palette.neutral850,
    scrim: 'rgba(26, 23, 19, 0.55)',
  },
  tints: {
    blue: { fill: '#D9EBFF', text: '#123A6B' },
    green: { fill: '#D8F4DE', text: '#124A2A' },
    yellow: { fill: '#FFEDB8', text: '#4D3600' },
    purple: { fill: '#E7E3FF', text: '#2F2885' },
    coral: { fill: '#FFE0D9', text: '#73200F' },
  },
  floatingShadow: '0 8px 24px rgba(26, 23, 19, 0.18)',
};

const dark: Theme = {
  scheme: 'dark',
  colors: {
    ...sharedColors,
    background: palette.neutral950,
    surface: palette.neutral800,
    surfaceNested: palette.neutral950,
    surfaceSelected: palette.neutral650,
    // Light enough to show black hair and outlines.
    imageBackground: palette.neutral650,
    control: palette.neutral700,
    waveformInactive: palette.neutral500,
    textPrimary: palette.white,
    textSecondary: palette.neutral300,
    accentForeground: palette.amber400,
    recordingAccent: palette.violet300,
    onRecordingAccent: palette.violet950,
    successText: palette.green300,
    dangerText: palette.red300,
    toolbarBackground: palette.neutral750,
    scrim: 'rgba(0, 0, 0, 0.68)',
  },
  tints: {
    blue: { fill: '#1B3350', text: '#C9E2FF' },
    green: { fill: '#173B27', text: '#C2F0CF' },
    yellow: { fill: '#43330D', text: '#FFE7A3' },
    purple: { fill: '#2D2859', text: '#DAD5FF' },
    coral: { fill: '#4B241B', text: '#FFD2C8' },
  },
  floatingShadow: '0 8px 24px rgba(0, 0, 0, 0.55)',
};

export const themes: Record<ColorScheme, Theme> = { light, dark };
