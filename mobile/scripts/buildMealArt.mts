import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { catalogueSchema, MEAL_ART_SCHEME } from '@evenweek/domain';
import sharp from 'sharp';

import { DRAWN_DISHES } from './mealArt/dishes';

// Renders the images that the built catalogue names, and the module through which the app finds them.

const CATALOGUE_DIRECTORY = new URL('../src/features/plan/catalogue/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/meal-art/', import.meta.url);
const DISH_SIZE_PX = 384;
const GARNISH_SIZE_PX = 160;

const notoIcons: Record<string, { body: string }> = createRequire(import.meta.url)(
  '@iconify-json/noto/icons.json',
).icons;
const { meals } = catalogueSchema.parse(
  JSON.parse(readFileSync(new URL('catalogue.generated.json', CATALOGUE_DIRECTORY), 'utf8')),
);

const imagesByName = new Map<string, { body: string; sizePx: number }>();
for (const meal of meals) {
  for (const [index, name] of meal.imageUrl.slice(MEAL_ART_SCHEME.length).split(',').entries()) {
    const body = DRAWN_DISHES[name] ?? notoIcons[name]?.body;
    if (!body) {
      console.error(`${meal.id}: art: "${name}" is neither a drawn dish nor a Noto illustration`);
      process.exit(1);
    }
    const sizePx = index === 0 ? DISH_SIZE_PX : (imagesByName.get(name)?.sizePx ?? GARNISH_SIZE_PX);
    imagesByName.set(name, { body, sizePx });
  }
}

// The directory itself stays, because a running Metro stops watching one that is recreated.
for (const fileName of readdirSync(OUTPUT_DIRECTORY)) {
  if (!imagesByName.has(fileName.replace(/\.webp$/, '')))
    rmSync(new URL(fileName, OUTPUT_DIRECTORY));
}
for (const [name, { body, sizePx }] of imagesByName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 128 128">${body}</svg>`;
  const image = await sharp(Buffer.from(svg)).webp({ quality: 88 }).toBuffer();
  writeFileSync(new URL(`${name}.webp`, OUTPUT_DIRECTORY), image);
}

const entries = [...imagesByName.keys()]
  .sort()
  .map((name) => `  '${name}': require('../../../../assets/meal-art/${name}.webp'),\n`);
writeFileSync(
  new URL('mealArt.generated.ts', CATALOGUE_DIRECTORY),
  `// Written by \`npm run build:catalogue\`.\nexport const MEAL_ART: Readonly<Record<string, number>> = {\n${entries.join('')}};\n`,
);
console.log(`Rendered ${imagesByName.size} meal images.`);
