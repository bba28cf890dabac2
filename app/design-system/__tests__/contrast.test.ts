import { themes } from '../semantic/themes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const textRoles = [
  'textPrimary',
  'textSecondary',
  'accentForeground',
  'successText',
  'dangerText',
  'recordingAccent',
];

const textPairs = [
  ...['background', 'surface', 'surfaceNested'].flatMap((fill) =>
    textRoles.map((text) => [text, fill]),
  ),
  ['textPrimary', 'control'],
  ['textSecondary', 'control'],
  ['textPrimary', 'surfaceSelected'],
  ['onAccent', 'accent'],
  ['onAccent', 'accentControl'],
  ['onRecordingAccent', 'recordingAccent'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
  ['onToolbar', 'toolbarBackground'],
  ['onToolbarSecondary', 'toolbarBackground'],
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors, tints }) => {
  test.each(textPairs)('%s on %s meets WCAG AA', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tints))('the %s tint meets WCAG AA', (_name, { fill, text }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('an inactive waveform meets WCAG AA for graphics', () => {
    expect(getContrastRatio(colors.waveformInactive, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
