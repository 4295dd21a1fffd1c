import COLORS from '../theme/colors.json';

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

// axe measures the contrast of text only.
describe.each(['light', 'dark'] as const)('in the %s scheme', scheme => {
  const colors = COLORS[scheme];

  test.each(['outline', 'link', 'error'] as const)('an input border of %s has a contrast of 3:1', token => {
    expect(calculateContrast(colors[token], colors.card)).toBeGreaterThanOrEqual(3);
    expect(calculateContrast(colors[token], colors.background)).toBeGreaterThanOrEqual(3);
  });
});
