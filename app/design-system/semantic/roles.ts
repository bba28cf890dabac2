export type ColorRole =
  | 'background'
  | 'surface'
  | 'surfaceNested'
  | 'surfaceSelected'
  | 'imageBackground'
  | 'control'
  | 'waveformInactive'
  | 'textPrimary'
  | 'textSecondary'
  | 'accent'
  | 'accentControl'
  | 'accentForeground'
  | 'onAccent'
  | 'recordingAccent'
  | 'onRecordingAccent'
  | 'success'
  | 'onSuccess'
  | 'successText'
  | 'danger'
  | 'onDanger'
  | 'dangerText'
  | 'toolbarBackground'
  | 'onToolbar'
  | 'onToolbarSecondary'
  | 'scrim';

export type TintName = 'blue' | 'green' | 'yellow' | 'purple' | 'coral';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorRole, string>;
  tints: Record<TintName, { fill: string; text: string }>;
  /** The `boxShadow` of floating elements. */
  floatingShadow: string;
}
