import {
  drawBowl,
  drawCube,
  drawEllipse,
  drawGlass,
  drawLeaves,
  drawPath,
  drawPieces,
  drawPlate,
  drawStroke,
  drawToast,
  STEAM,
  type Glaze,
} from './shapes';

const TEAL: Glaze = { body: '#3BA3AE', shade: '#25828D', rim: '#BFE6EA' };
const BLUE: Glaze = { body: '#6C9BDB', shade: '#4E7BBC', rim: '#D3E3F8' };
const CLAY: Glaze = { body: '#DE8259', shade: '#BB633E', rim: '#F7D5C0' };
const SLATE: Glaze = { body: '#5F7482', shade: '#475965', rim: '#9FB1BC' };

const SWIRL = 'M40 58c4-11 44-12 46-1 1 9-30 11-31 3 0-4 11-5 16-3';
const SPREAD =
  'M34 50c-8-20 18-24 30-22 18-3 38 4 30 24-3 12 5 28-1 42-6 11-22 5-30 7-12 2-28 3-29-12-1-14 4-26 0-39z';
const FILLET = 'M22 70c6-20 40-30 62-24 10 3 12 18 4 25-14 12-42 17-60 11-6-2-8-6-6-12z';
const GREENS = drawPieces(88, 84, 13, 8, 9, 6.5, ['#4C9A3F', '#72BB53', '#5DAA48']);

function drawSoup(glaze: Glaze, fill: string, pieceFills: readonly string[]): string {
  return (
    STEAM +
    drawBowl(glaze, fill, drawPieces(64, 58, 42, 14, 15, 5, pieceFills) + drawLeaves(66, 54))
  );
}

function drawFillet(topFill: string, sideFill: string, markColor: string): string {
  const side = `<path d="${FILLET}" fill="${sideFill}" transform="translate(0 7)"/>`;
  const marks = drawStroke(
    'M38 61q8 7 6 17M52 54q9 9 6 22M66 50q9 9 6 21M79 51q6 6 5 14',
    markColor,
    3,
  );
  return drawPlate(GREENS + side + drawPath(FILLET, topFill) + marks + drawLeaves(56, 49));
}

function drawMeatball(x: number, y: number): string {
  return (
    drawEllipse(x, y, 14, 13, '#8D5030') +
    drawEllipse(x - 2, y - 3, 11, 9, '#B27043') +
    drawPieces(x - 2, y - 3, 7, 5, 4, 1.5, ['#7A4226'])
  );
}

function drawFriedTofu(x: number, y: number): string {
  return drawCube(x, y, 21, '#F2BD66', '#CE8637');
}

/** The dishes that Noto lacks, as SVG fragments. */
export const DRAWN_DISHES: Readonly<Record<string, string>> = {
  'bowl-golden': drawSoup(TEAL, '#F5BE45', ['#EE8A31', '#FCE7A8', '#F9D677']),
  'bowl-red': drawSoup(SLATE, '#DD5637', ['#9E3521', '#F08A4B', '#F3C98B']),
  'bowl-green': drawSoup(CLAY, '#8FC158', ['#5E9E3E', '#DDEFB8', '#B5D97E']),
  'bowl-cream': drawSoup(BLUE, '#F6E5BC', ['#E8C884', '#FFF8E6', '#A9CC72']),
  'bowl-brown': drawSoup(TEAL, '#8F5A38', ['#6B3E24', '#B98150', '#D99A4E']),
  mousse: drawBowl(BLUE, '#70432C', drawStroke(SWIRL, '#976244', 4) + drawLeaves(72, 49)),
  porridge: drawBowl(
    CLAY,
    '#F1DDB4',
    drawPieces(64, 58, 45, 15, 30, 3, ['#DDBF86', '#FBF0D6']) + drawStroke(SWIRL, '#E3A23C', 3),
  ),
  yogurt:
    drawStroke('M84 56l26-38', '#A9BAC2', 8) +
    drawBowl(
      BLUE,
      '#FFFDF6',
      drawPath('M42 58c2-16 18-14 22-26 10 8 22 12 22 26z', '#FFFDF6') +
        drawStroke('M42 60q22 10 44-2M50 49q14 6 28-2', '#E9DFC8', 3),
    ),
  dip: drawBowl(
    CLAY,
    '#EBD5A0',
    drawPieces(64, 56, 43, 15, 26, 6, ['#D9B26A', '#F4E4B8', '#E3C383']) + drawLeaves(64, 50),
  ),
  'green-dip': drawBowl(
    CLAY,
    '#6FAE49',
    drawPieces(64, 55, 43, 15, 30, 6, ['#8CC75C', '#A9D878', '#5E9E3E']),
  ),
  'white-dip': drawBowl(TEAL, '#FBF3DE', drawStroke(SWIRL, '#E4CF9C', 4) + drawLeaves(66, 54)),
  'grain-bowl': drawBowl(
    TEAL,
    '#F3E3BC',
    drawPieces(64, 58, 46, 16, 46, 2.6, ['#FFF9E8', '#DDC38B']) +
      drawPieces(38, 52, 14, 9, 9, 7, ['#4C9A3F', '#72BB53']) +
      drawPieces(68, 45, 14, 8, 8, 7, ['#C9803C', '#E3A356']) +
      drawPieces(90, 58, 12, 7, 7, 6, ['#E2553A', '#F0834B']),
  ),
  'stir-fry':
    drawStroke('M70 48l48-36M76 52l48-30', '#C58B4E', 4) +
    drawBowl(
      SLATE,
      '#D9A65A',
      drawPieces(64, 54, 42, 16, 24, 8, ['#B56B35', '#5DAA48', '#EDC578', '#E2553A', '#CE8637']),
    ),
  'glass-pink': drawGlass('#DE7BA4', '#F1B4CD'),
  'glass-green': drawGlass('#B4D780', '#D8ECB5'),
  'glass-cocoa': drawGlass('#9A6647', '#C39674'),
  'glass-gold': drawGlass('#F8C759', '#FCE3A2'),
  'glass-white': drawGlass('#FBF1DA', '#FFFFFF'),
  'plate-fish': drawFillet('#FFF6E2', '#E3C795', '#E6D0A6'),
  'plate-salmon': drawFillet('#F98F66', '#DB6A45', '#FFD0B8'),
  'plate-chicken': drawFillet('#E8B068', '#C58540', '#9A5B26'),
  'plate-steak': drawFillet('#96573A', '#C96F62', '#5F321E'),
  'plate-tofu': drawPlate(
    GREENS +
      drawFriedTofu(40, 40) +
      drawFriedTofu(65, 42) +
      drawFriedTofu(26, 62) +
      drawFriedTofu(51, 66) +
      drawLeaves(62, 60),
  ),
  'plate-meatballs': drawPlate(
    GREENS +
      drawMeatball(50, 52) +
      drawMeatball(78, 55) +
      drawMeatball(34, 72) +
      drawMeatball(61, 77) +
      drawLeaves(63, 58),
  ),
  'plate-bites': drawPlate(drawMeatball(64, 52) + drawMeatball(47, 74) + drawMeatball(81, 74)),
  'plate-omelette': drawPlate(
    drawPieces(64, 82, 34, 5, 11, 7, ['#4C9A3F', '#72BB53', '#E2553A']) +
      drawPath('M19 76c2-46 86-50 90-4q-44 14-90 4z', '#EDB43C') +
      drawPath('M21 72c6-40 80-44 86-4q-44 12-86 4z', '#FBD662') +
      drawPieces(64, 58, 26, 10, 9, 2.6, ['#5DAA48', '#E9A93A']),
  ),
  'plate-scramble': drawPlate(
    drawPieces(62, 68, 32, 19, 26, 12, ['#F5C342', '#FBD662', '#FDE594']) +
      drawPieces(62, 66, 26, 15, 9, 2.2, ['#4C9A3F']),
  ),
  'plate-eggs': drawPlate(
    [46, 82]
      .map(
        (x) =>
          drawEllipse(x, 70, 18, 23, '#D9CFBA', x - 64) +
          drawEllipse(x, 66, 18, 23, '#FFFEF9', x - 64) +
          drawEllipse(x, 69, 10, 10, '#F7B32B'),
      )
      .join('') + drawLeaves(64, 93),
  ),
  'jacket-potato': drawPlate(
    GREENS +
      drawEllipse(60, 68, 39, 25, '#A86F3B', -8) +
      drawEllipse(60, 62, 32, 16, '#F9E6B0', -8) +
      drawPieces(60, 57, 20, 9, 16, 5.5, ['#D58F5B', '#F5C342', '#BF6B40']) +
      drawLeaves(62, 48),
  ),
  'toast-egg': drawToast(
    drawPath(SPREAD, '#FFFEF9') +
      drawEllipse(64, 63, 17, 17, '#F7B32B') +
      drawEllipse(58, 57, 5, 3, '#FDE08E', -40) +
      drawPieces(64, 66, 26, 30, 8, 2, ['#4C9A3F']),
  ),
  'toast-beans': drawToast(
    drawPath(SPREAD, '#DC6334') + drawPieces(64, 64, 24, 30, 22, 6, ['#F3A862', '#F7C088']),
  ),
  'toast-green': drawToast(
    drawPath(SPREAD, '#9CCB5E') + drawPieces(64, 64, 24, 30, 18, 5, ['#6FAE49', '#C5E28D']),
  ),
  'toast-white': drawToast(
    drawPath(SPREAD, '#FFFBF0') + drawPieces(64, 64, 21, 27, 7, 9, ['#E5484D', '#F0706F']),
  ),
  'toast-pink': drawToast(
    drawPath(SPREAD, '#F08F79') +
      drawStroke('M44 52l38-10M45 70l38-10M45 88l38-10', '#F9C9B8', 9) +
      drawLeaves(66, 62),
  ),
};
