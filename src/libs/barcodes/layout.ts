/** EAN-13 requires the widest quiet zone of the supported symbologies. */
const QUIET_ZONE_MODULE_COUNT = 11;
const MAX_MODULE_WIDTH = 4;

interface Bar {
  x: number;
  width: number;
}

/**
 * Centers `modules` and their quiet zones in `availableWidth` points. Edges fall
 * on physical pixels, because antialiasing distorts the widths that scanners read.
 */
export function layOutBars(
  modules: string,
  availableWidth: number,
  pixelRatio: number,
): Bar[] {
  const availablePixels = availableWidth * pixelRatio;
  const fittedPixels = Math.min(
    availablePixels / (modules.length + 2 * QUIET_ZONE_MODULE_COUNT),
    MAX_MODULE_WIDTH * pixelRatio,
  );
  const modulePixels =
    fittedPixels < 1 ? fittedPixels : Math.floor(fittedPixels);
  const leftPixels = Math.floor(
    (availablePixels - modules.length * modulePixels) / 2,
  );
  return Array.from(modules.matchAll(/1+/g), match => ({
    x: (leftPixels + match.index * modulePixels) / pixelRatio,
    width: (match[0].length * modulePixels) / pixelRatio,
  }));
}
