import type { InjectionSite } from '@evenweek/domain';

// The figure is a mirror image: the member's left is on the left. Paths named LEFT are reflected for the right.

export const BODY_WIDTH = 200;
export const BODY_HEIGHT = 290;
export const MIRROR_TRANSFORM = `translate(${BODY_WIDTH} 0) scale(-1 1)`;

export const BODY_PATH =
  'M91 44C91 52 91 57 85 60C77 64 65 65 57 69C46 75 42 86 40 101C38 115 35 127 32 140C27 154 26 172 23 188C21 193 15 198 13 204C12 207 15 208 18 204C17 211 16 218 20 221C24 224 29 222 31 216C34 208 35 200 35 192C40 178 49 162 52 146C55 135 60 122 63 108C65 119 67 129 66 140C65 154 57 168 57 190C57 216 62 242 67 266C68 278 65 288 67 304C76 304 84 304 93 304C94 290 93 279 94 267C96 248 98 228 98 211C98 208 99 207 100 207C101 207 102 208 102 211C102 228 104 248 106 267C107 279 106 290 107 304C116 304 124 304 133 304C135 288 132 278 133 266C138 242 143 216 143 190C143 168 135 154 134 140C133 129 135 119 137 108C140 122 145 135 148 146C151 162 160 178 165 192C165 200 166 208 169 216C171 222 176 224 180 221C184 218 183 211 182 204C185 208 188 207 187 204C185 198 179 193 177 188C174 172 173 154 168 140C165 127 162 115 160 101C158 86 154 75 143 69C135 65 123 64 115 60C109 57 109 52 109 44';
export const HEAD_PATH =
  'M100 5C111 5 118 13 118 25C118 39 110 50 100 50C90 50 82 39 82 25C82 13 89 5 100 5Z';
/** Collarbone, hip crease and kneecap. */
export const LEFT_CONTOUR_PATH =
  'M96 71C90 68 82 70 75 70M64 183C74 188 86 194 94 201M75 266C78 270 84 270 87 266';
export const NAVEL = { x: 100, y: 156 };

interface SiteShape {
  path: string;
  x: number;
  y: number;
  isMirrored: boolean;
}

const LEFT_ARM = {
  path: 'M52 88C58 89 60 97 58 107C56 117 52 131 46 130C39 129 40 116 42 105C43 96 46 87 52 88Z',
  x: 50,
  y: 107,
};
const LEFT_ABDOMEN = {
  path: 'M83 138C90 138 93 142 93 149L93 164C93 172 90 176 82 175C72 174 67 168 68 158C70 146 73 138 83 138Z',
  x: 81,
  y: 157,
};
const LEFT_THIGH = {
  path: 'M77 207C87 207 92 213 91 225C90 238 87 251 80 251C72 251 67 237 66 225C65 213 68 207 77 207Z',
  x: 79,
  y: 227,
};

function mirrorShape(shape: Omit<SiteShape, 'isMirrored'>): SiteShape {
  return { ...shape, x: BODY_WIDTH - shape.x, isMirrored: true };
}

export const SITE_SHAPES: Record<InjectionSite, SiteShape> = {
  abd_left: { ...LEFT_ABDOMEN, isMirrored: false },
  abd_right: mirrorShape(LEFT_ABDOMEN),
  thigh_left: { ...LEFT_THIGH, isMirrored: false },
  thigh_right: mirrorShape(LEFT_THIGH),
  arm_left: { ...LEFT_ARM, isMirrored: false },
  arm_right: mirrorShape(LEFT_ARM),
};
