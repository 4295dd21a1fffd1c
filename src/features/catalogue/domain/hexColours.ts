const HEX_PATTERN = /^(?:#|0x)?([\da-f]{3}|[\da-f]{6})$/i;
const RGB_PATTERN = /^rgb\(\s*(\d+)[\s,]+(\d+)[\s,]+(\d+)\s*\)$/i;
const MAX_CHANNEL_VALUE = 255;

function formatHex(channels: number[]): string {
  const digits = channels.map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Reads "#3a4048", "3A4048", "#abc", "0x3A4048" or "rgb(58, 64, 72)" as `#RRGGBB`, and anything else as null. */
export function parseHex(text: string): string | null {
  const colourText = text.trim().replace(/;$/, '');
  const channels = RGB_PATTERN.exec(colourText)?.slice(1).map(Number);
  if (channels) {
    return channels.every(channel => channel <= MAX_CHANNEL_VALUE) ? formatHex(channels) : null;
  }
  const digits = HEX_PATTERN.exec(colourText.replace(/^#\s+/, '#'))?.[1]?.toUpperCase();
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Mixes `hex` with white, of which `whiteRatio` is the share from 0 to 1. */
export function lightenHex(hex: string, whiteRatio: number): string {
  const channels = [1, 3, 5].map(offset => parseInt(hex.slice(offset, offset + 2), 16));
  return formatHex(channels.map(channel => channel + (MAX_CHANNEL_VALUE - channel) * whiteRatio));
}
