import { themes } from './theme';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(a: string, b: string) {
  const pair = [luminance(a), luminance(b)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

test('the measure agrees with known WCAG ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors, scale }) => {
  const grounds = ['background', 'surface', 'sunken', 'accentSoft', 'dangerSoft'] as const;
  const tones = ['text', 'muted', 'accent', 'danger'] as const;

  test.each(tones.flatMap((tone) => grounds.map((ground) => [tone, ground] as const)))(
    '%s is readable on %s',
    (tone, ground) => {
      expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('text is readable on the accent', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(scale))('the %s glyph is readable on its fill', (_, step) => {
    expect(contrast(step.glyph, step.fill)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'] as const)('outlines show on %s', (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });
});
