import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const TINT_OPACITY = 0.2;
const MINIMUM_TEXT_CONTRAST = 5.5;
const LIGHTNESS_STEP = 0.03;

type TintColors = { fill: string; text: string };

const tintCache = new Map<string, TintColors>();

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

/** Returns the opaque colour of `color` drawn at `opacity` over `background`. */
export function blendColors(color: string, background: string, opacity: number): string {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

/** Lightens or darkens `color`, keeping its hue, until it is readable on `background`. */
export function adjustForContrast(color: string, background: string): string {
  const direction = colord(background).isDark() ? 1 : -1;
  const opaqueColor = colord(color).alpha(1);
  for (let shift = 0; shift < 1; shift += LIGHTNESS_STEP) {
    const candidate = opaqueColor.lighten(direction * shift);
    if (candidate.contrast(background) >= MINIMUM_TEXT_CONTRAST) return candidate.toHex();
  }
  return opaqueColor.lighten(direction).toHex();
}

/** Returns a light fill of `color` over `background`, and a text colour that is readable on it. */
export function getTintColors(color: string, background: string): TintColors {
  const cacheKey = color + background;
  let tint = tintCache.get(cacheKey);
  if (!tint) {
    const fill = blendColors(color, background, TINT_OPACITY);
    tint = { fill, text: adjustForContrast(color, fill) };
    tintCache.set(cacheKey, tint);
  }
  return tint;
}
