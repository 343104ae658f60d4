// SVG fragments on the 128 x 128 canvas that the Noto illustrations use.

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  angle = 0,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" transform="rotate(${angle} ${x} ${y})"/>`;
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawCube(
  x: number,
  y: number,
  size: number,
  topFill: string,
  sideFill: string,
): string {
  const face = `x="${x}" width="${size}" rx="3"`;
  return `<rect ${face} y="${y}" height="${size}" fill="${sideFill}"/><rect ${face} y="${y}" height="${size * 0.62}" fill="${topFill}"/>`;
}

export function drawLeaves(x: number, y: number): string {
  return (
    drawEllipse(x - 5, y, 7, 3.4, '#4C9A3F', 25) + drawEllipse(x + 5, y - 2, 7, 3.4, '#72BB53', -35)
  );
}

const GOLDEN_ANGLE = 2.39996;

/** Spreads `count` pieces evenly over an ellipse, cycling through `fills`. */
export function drawPieces(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  count: number,
  size: number,
  fills: readonly string[],
): string {
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / count);
    const angle = index * GOLDEN_ANGLE;
    const pieceX = x + Math.cos(angle) * distance * radiusX;
    const pieceY = y + Math.sin(angle) * distance * radiusY;
    return drawEllipse(
      pieceX,
      pieceY,
      size,
      size * 0.68,
      fills[index % fills.length] ?? 'none',
      ((index * 47) % 70) - 35,
    );
  }).join('');
}

export const STEAM = drawStroke(
  'M46 28c-7-8 6-11 0-20M65 25c-7-8 6-11 0-20M84 28c-7-8 6-11 0-20',
  '#B7C7CC',
  3.5,
);

export interface Glaze {
  body: string;
  shade: string;
  rim: string;
}

/** Draws a bowl around `contents`, whose surface is centred on (64, 58). */
export function drawBowl(
  { body, shade, rim }: Glaze,
  surfaceFill: string,
  contents: string,
): string {
  return [
    drawEllipse(64, 113, 26, 7, shade),
    drawPath('M5 56c0 36 26 58 59 58s59-22 59-58z', shade),
    drawPath('M5 56c0 33 22 54 52 54 32 0 56-22 58-54z', body),
    drawStroke('M17 80c4 9 10 15 17 19', '#FFFFFF77', 4),
    drawEllipse(64, 56, 59, 25, rim),
    drawEllipse(64, 58, 52, 19.5, surfaceFill),
    contents,
  ].join('');
}

export function drawPlate(contents: string): string {
  return (
    drawEllipse(64, 73, 62, 44, '#B4C6CE') +
    drawEllipse(64, 68, 62, 44, '#FFFFFF') +
    drawEllipse(64, 69, 50, 34, '#E9F0F3') +
    contents
  );
}

export function drawGlass(drinkFill: string, foamFill: string): string {
  return [
    drawPath('M30 28l8 88c1 9 51 9 52 0l8-88z', '#C5E1EC'),
    drawEllipse(64, 28, 34, 9, '#E4F3F8'),
    drawPath('M35 40l7 73c1 7 43 7 44 0l7-73z', drinkFill),
    drawEllipse(64, 40, 29, 7.5, foamFill),
    drawStroke('M72 40l9-33h14', '#EF6F53', 6),
    drawStroke('M45 56l4 46', '#FFFFFF88', 5),
  ].join('');
}

export function drawToast(topping: string): string {
  const outline = 'M24 54C4 44 12 14 64 14s60 30 40 40v50q0 8-8 8H32q-8 0-8-8z';
  return `<path d="${outline}" fill="#9C5F2C" transform="translate(0 6)"/><path d="${outline}" fill="#EFC37F" stroke="#BC7B3B" stroke-width="5"/>${topping}`;
}
