# The ingredient table. docs/catalogue.md describes each field.
# Nutrients are per 100 g, from USDA SR Legacy (5-digit ids) and FNDDS 2021-2023 (8-digit ids).

apple:
  name: Apples
  aisle: produce
  usdaId: '09003'
  per100g: { kcal: 52, proteinG: 0.26, fibreG: 2.4, fatG: 0.17 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 180 }
  purchase: { unit: piece, grams: 180 }
  art: red-apple

asparagus:
  name: Asparagus
  aisle: produce
  usdaId: '11011'
  per100g: { kcal: 20, proteinG: 2.2, fibreG: 2.1, fatG: 0.12 }
  allergens: []
  animalContent: none
  purchase: { unit: bunch, grams: 250 }

aubergine:
  name: Aubergine
  aisle: produce
  usdaId: '11209'
  per100g: { kcal: 25, proteinG: 0.98, fibreG: 3, fatG: 0.18 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 300 }
  purchase: { unit: piece, grams: 300 }
  art: eggplant

avocado:
  name: Avocado
  aisle: produce
  usdaId: '09037'
  per100g: { kcal: 160, proteinG: 2, fibreG: 6.7, fatG: 14.66 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 140 }
  purchase: { unit: piece, grams: 140 }
  art: avocado

baby-potatoes:
  name: Baby potatoes
  aisle: produce
  usdaId: '11354'
  per100g: { kcal: 69, proteinG: 1.68, fibreG: 2.4, fatG: 0.1 }
  allergens: []
  animalContent: none
  purchase: { unit: g, grams: 1 }
  art: potato

banana:
  name: Bananas
  aisle: produce
  usdaId: '09040'
  per100g: { kcal: 89, proteinG: 1.09, fibreG: 2.6, fatG: 0.33 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 118 }
  purchase: { unit: piece, grams: 118 }
  art: banana

basil:
  name: Fresh basil
  aisle: produce
  usdaId: '02044'
  per100g: { kcal: 23, proteinG: 3.15, fibreG: 1.6, fatG: 0.64 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  purchase: { unit: bunch, grams: 30 }
  art: herb

beansprouts:
  name: Beansprouts
  aisle: produce
  usdaId: '11043'
  per100g: { kcal: 30, proteinG: 3.04, fibreG: 1.8, fatG: 0.18 }
  allergens: []
  animalContent: none
  contains: [mung beans]
  purchase: { unit: bag, grams: 300 }

beetroot:
  name: Cooked beetroot
  aisle: produce
  usdaId: '11081'
  per100g: { kcal: 44, proteinG: 1.68, fibreG: 2, fatG: 0.18 }
  allergens: []
  animalContent: none
  purchase: { unit: pack, grams: 250 }

blueberries:
  name: Blueberries
  aisle: produce
  usdaId: '09050'
  per100g: { kcal: 57, proteinG: 0.74, fibreG: 2.4, fatG: 0.33 }
  allergens: []
  animalContent: none
  purchase: { unit: punnet, grams: 200 }
  art: blueberries

broccoli:
  name: Broccoli
  aisle: produce
  usdaId: '11090'
  per100g: { kcal: 34, proteinG: 2.82, fibreG: 2.6, fatG: 0.37 }
  allergens: []
  animalContent: none
  purchase: { unit: head, grams: 350 }
  art: broccoli

butternut:
  name: Butternut squash
  aisle: produce
  usdaId: '11485'
  per100g: { kcal: 45, proteinG: 1, fibreG: 2, fatG: 0.1 }
  allergens: []
  animalContent: none
  purchase: { unit: piece, grams: 800 }

cabbage:
  name: Cabbage
  aisle: produce
  usdaId: '11109'
  per100g: { kcal: 25, proteinG: 1.28, fibreG: 2.5, fatG: 0.1 }
  allergens: []
  animalContent: none
  purchase: { unit: head, grams: 700 }
  art: leafy-green

carrot:
  name: Carrots
  aisle: produce
  usdaId: '11124'
  per100g: { kcal: 41, proteinG: 0.93, fibreG: 2.8, fatG: 0.24 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 70 }
  purchase: { unit: piece, grams: 70 }
  art: carrot

cauliflower:
  name: Cauliflower
  aisle: produce
  usdaId: '11135'
  per100g: { kcal: 25, proteinG: 1.92, fibreG: 2, fatG: 0.28 }
  allergens: []
  animalContent: none
  purchase: { unit: head, grams: 580 }

celery:
  name: Celery
  aisle: produce
  usdaId: '11143'
  per100g: { kcal: 14, proteinG: 0.69, fibreG: 1.6, fatG: 0.17 }
  allergens: [celery]
  animalContent: none
  gramsPerUnit: { stick: 40 }
  purchase: { unit: head, grams: 400 }

cherry-tomatoes:
  name: Cherry tomatoes
  aisle: produce
  usdaId: '11529'
  per100g: { kcal: 18, proteinG: 0.88, fibreG: 1.2, fatG: 0.2 }
  allergens: []
  animalContent: none
  purchase: { unit: punnet, grams: 250 }
  art: tomato

chilli:
  name: Red chilli
  aisle: produce
  usdaId: '11819'
  per100g: { kcal: 40, proteinG: 1.87, fibreG: 1.5, fatG: 0.44 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 15 }
  purchase: { unit: piece, grams: 15 }
  isSpicy: true
  art: hot-pepper

chives:
  name: Chives
  aisle: produce
  usdaId: '11156'
  per100g: { kcal: 30, proteinG: 3.27, fibreG: 2.5, fatG: 0.73 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  purchase: { unit: bunch, grams: 25 }

coriander:
  name: Fresh coriander
  aisle: produce
  usdaId: '11165'
  per100g: { kcal: 23, proteinG: 2.13, fibreG: 2.8, fatG: 0.52 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  purchase: { unit: bunch, grams: 30 }

courgette:
  name: Courgette
  aisle: produce
  usdaId: '11477'
  per100g: { kcal: 17, proteinG: 1.21, fibreG: 1, fatG: 0.32 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 200 }
  purchase: { unit: piece, grams: 200 }
  art: cucumber

cucumber:
  name: Cucumber
  aisle: produce
  usdaId: '11205'
  per100g: { kcal: 15, proteinG: 0.65, fibreG: 0.5, fatG: 0.11 }
  allergens: []
  animalContent: none
  purchase: { unit: piece, grams: 300 }
  art: cucumber

dill:
  name: Fresh dill
  aisle: produce
  usdaId: '02045'
  per100g: { kcal: 43, proteinG: 3.46, fibreG: 2.1, fatG: 1.12 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  purchase: { unit: bunch, grams: 25 }
  art: herb

garlic:
  name: Garlic
  aisle: produce
  usdaId: '11215'
  per100g: { kcal: 149, proteinG: 6.36, fibreG: 2.1, fatG: 0.5 }
  allergens: []
  animalContent: none
  gramsPerUnit: { clove: 3 }
  purchase: { unit: bulb, grams: 33 }

ginger:
  name: Fresh ginger
  aisle: produce
  usdaId: '11216'
  per100g: { kcal: 80, proteinG: 1.82, fibreG: 2, fatG: 0.75 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 3 }
  purchase: { unit: g, grams: 1 }
  art: ginger-root

green-beans:
  name: Green beans
  aisle: produce
  usdaId: '11052'
  per100g: { kcal: 31, proteinG: 1.83, fibreG: 2.7, fatG: 0.22 }
  allergens: []
  animalContent: none
  purchase: { unit: pack, grams: 200 }
  art: pea-pod

kale:
  name: Kale
  aisle: produce
  usdaId: '11233'
  per100g: { kcal: 35, proteinG: 2.92, fibreG: 4.1, fatG: 1.49 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 200 }
  art: leafy-green

kiwi:
  name: Kiwi fruit
  aisle: produce
  usdaId: '09148'
  per100g: { kcal: 61, proteinG: 1.14, fibreG: 3, fatG: 0.52 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 70 }
  purchase: { unit: piece, grams: 70 }
  art: kiwi-fruit

leek:
  name: Leeks
  aisle: produce
  usdaId: '11246'
  per100g: { kcal: 61, proteinG: 1.5, fibreG: 1.8, fatG: 0.3 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 90 }
  purchase: { unit: piece, grams: 90 }

lemon:
  name: Lemon
  aisle: produce
  usdaId: '09152'
  per100g: { kcal: 22, proteinG: 0.35, fibreG: 0.3, fatG: 0.24 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 48 }
  purchase: { unit: piece, grams: 48 }
  art: lemon

lemongrass:
  name: Lemongrass
  aisle: produce
  usdaId: '11972'
  usdaNote: USDA gives no fibre figure, so none is counted
  per100g: { kcal: 99, proteinG: 1.82, fibreG: 0, fatG: 0.49 }
  allergens: []
  animalContent: none
  gramsPerUnit: { stick: 10 }
  purchase: { unit: stick, grams: 10 }

lettuce:
  name: Romaine lettuce
  aisle: produce
  usdaId: '11251'
  per100g: { kcal: 17, proteinG: 1.23, fibreG: 2.1, fatG: 0.3 }
  allergens: []
  animalContent: none
  purchase: { unit: head, grams: 300 }
  art: leafy-green

lime:
  name: Lime
  aisle: produce
  usdaId: '09160'
  per100g: { kcal: 25, proteinG: 0.42, fibreG: 0.4, fatG: 0.07 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 40 }
  purchase: { unit: piece, grams: 40 }
  art: lime

mint:
  name: Fresh mint
  aisle: produce
  usdaId: '02065'
  per100g: { kcal: 44, proteinG: 3.29, fibreG: 6.8, fatG: 0.73 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  purchase: { unit: bunch, grams: 30 }
  art: herb

mushrooms:
  name: Mushrooms
  aisle: produce
  usdaId: '11260'
  per100g: { kcal: 22, proteinG: 3.09, fibreG: 1, fatG: 0.34 }
  allergens: []
  animalContent: none
  purchase: { unit: punnet, grams: 250 }
  art: brown-mushroom

onion:
  name: Onion
  aisle: produce
  usdaId: '11282'
  per100g: { kcal: 40, proteinG: 1.1, fibreG: 1.7, fatG: 0.1 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 110 }
  purchase: { unit: piece, grams: 110 }

orange:
  name: Orange
  aisle: produce
  usdaId: '09200'
  per100g: { kcal: 47, proteinG: 0.94, fibreG: 2.4, fatG: 0.12 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 130 }
  purchase: { unit: piece, grams: 130 }
  art: tangerine

pak-choi:
  name: Pak choi
  aisle: produce
  usdaId: '11116'
  per100g: { kcal: 13, proteinG: 1.5, fibreG: 1, fatG: 0.2 }
  allergens: []
  animalContent: none
  purchase: { unit: pack, grams: 250 }
  art: leafy-green

parsley:
  name: Fresh parsley
  aisle: produce
  usdaId: '11297'
  per100g: { kcal: 36, proteinG: 2.97, fibreG: 3.3, fatG: 0.79 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  purchase: { unit: bunch, grams: 30 }

pear:
  name: Pears
  aisle: produce
  usdaId: '09252'
  per100g: { kcal: 57, proteinG: 0.36, fibreG: 3.1, fatG: 0.14 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 170 }
  purchase: { unit: piece, grams: 170 }
  art: pear

potato:
  name: Potatoes
  aisle: produce
  usdaId: '11352'
  per100g: { kcal: 77, proteinG: 2.05, fibreG: 2.1, fatG: 0.09 }
  allergens: []
  animalContent: none
  purchase: { unit: g, grams: 1 }
  art: potato

raspberries:
  name: Raspberries
  aisle: produce
  usdaId: '09302'
  per100g: { kcal: 52, proteinG: 1.2, fibreG: 6.5, fatG: 0.65 }
  allergens: []
  animalContent: none
  purchase: { unit: punnet, grams: 150 }
  art: strawberry

red-onion:
  name: Red onion
  aisle: produce
  usdaId: '11282'
  per100g: { kcal: 40, proteinG: 1.1, fibreG: 1.7, fatG: 0.1 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 110 }
  purchase: { unit: piece, grams: 110 }
  art: onion

red-pepper:
  name: Red pepper
  aisle: produce
  usdaId: '11821'
  per100g: { kcal: 26, proteinG: 0.99, fibreG: 2.1, fatG: 0.3 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 120 }
  purchase: { unit: piece, grams: 120 }
  art: bell-pepper

rocket:
  name: Rocket
  aisle: produce
  usdaId: '11959'
  per100g: { kcal: 25, proteinG: 2.58, fibreG: 1.6, fatG: 0.66 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 70 }
  art: leafy-green

spinach:
  name: Baby spinach
  aisle: produce
  usdaId: '11457'
  per100g: { kcal: 23, proteinG: 2.86, fibreG: 2.2, fatG: 0.39 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 200 }
  art: leafy-green

spring-onion:
  name: Spring onions
  aisle: produce
  usdaId: '11291'
  per100g: { kcal: 32, proteinG: 1.83, fibreG: 2.6, fatG: 0.19 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 15 }
  purchase: { unit: bunch, grams: 120 }

strawberries:
  name: Strawberries
  aisle: produce
  usdaId: '09316'
  per100g: { kcal: 32, proteinG: 0.67, fibreG: 2, fatG: 0.3 }
  allergens: []
  animalContent: none
  purchase: { unit: punnet, grams: 300 }
  art: strawberry

sweet-potato:
  name: Sweet potato
  aisle: produce
  usdaId: '11507'
  per100g: { kcal: 86, proteinG: 1.57, fibreG: 3, fatG: 0.05 }
  allergens: []
  animalContent: none
  purchase: { unit: g, grams: 1 }
  art: roasted-sweet-potato

tomato:
  name: Tomatoes
  aisle: produce
  usdaId: '11529'
  per100g: { kcal: 18, proteinG: 0.88, fibreG: 1.2, fatG: 0.2 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 120 }
  purchase: { unit: piece, grams: 120 }
  art: tomato

bacon:
  name: Lean bacon medallions
  aisle: meat_fish
  usdaId: '10130'
  per100g: { kcal: 110, proteinG: 20.31, fibreG: 0, fatG: 2.62 }
  allergens: [sulphite]
  animalContent: pork
  gramsPerUnit: { slice: 25 }
  purchase: { unit: pack, grams: 200 }
  art: bacon

beef-mince:
  name: Beef mince, 5% fat
  aisle: meat_fish
  usdaId: '23557'
  per100g: { kcal: 137, proteinG: 21.41, fibreG: 0, fatG: 5 }
  allergens: []
  animalContent: meat
  purchase: { unit: g, grams: 1 }
  art: cut-of-meat

chicken:
  name: Chicken breast
  aisle: meat_fish
  usdaId: '05062'
  per100g: { kcal: 120, proteinG: 22.5, fibreG: 0, fatG: 2.62 }
  allergens: []
  animalContent: meat
  purchase: { unit: g, grams: 1 }
  art: poultry-leg

chicken-thigh:
  name: Skinless chicken thigh fillets
  aisle: meat_fish
  usdaId: '05096'
  per100g: { kcal: 121, proteinG: 19.66, fibreG: 0, fatG: 4.12 }
  allergens: []
  animalContent: meat
  purchase: { unit: g, grams: 1 }
  art: poultry-leg

cod:
  name: Cod fillet
  aisle: meat_fish
  usdaId: '15015'
  per100g: { kcal: 82, proteinG: 17.81, fibreG: 0, fatG: 0.67 }
  allergens: [fish]
  animalContent: seafood
  purchase: { unit: g, grams: 1 }
  art: fish

cooked-chicken:
  name: Cooked chicken breast
  aisle: meat_fish
  usdaId: '05064'
  per100g: { kcal: 165, proteinG: 31.02, fibreG: 0, fatG: 3.57 }
  allergens: []
  animalContent: meat
  purchase: { unit: g, grams: 1 }
  art: poultry-leg

ham:
  name: Lean ham
  aisle: meat_fish
  usdaId: '07028'
  per100g: { kcal: 107, proteinG: 16.85, fibreG: 0, fatG: 4.04 }
  allergens: []
  animalContent: pork
  gramsPerUnit: { slice: 23 }
  purchase: { unit: pack, grams: 140 }
  art: bacon

lamb:
  name: Lean lamb leg
  aisle: meat_fish
  usdaId: '17013'
  per100g: { kcal: 128, proteinG: 20.56, fibreG: 0, fatG: 4.51 }
  allergens: []
  animalContent: meat
  purchase: { unit: g, grams: 1 }
  art: cut-of-meat

mussels:
  name: Cooked shelled mussels
  aisle: meat_fish
  usdaId: '15165'
  per100g: { kcal: 172, proteinG: 23.8, fibreG: 0, fatG: 4.48 }
  allergens: [mollusc]
  animalContent: seafood
  purchase: { unit: g, grams: 1 }
  art: oyster

pork:
  name: Pork tenderloin
  aisle: meat_fish
  usdaId: '10060'
  per100g: { kcal: 109, proteinG: 20.95, fibreG: 0, fatG: 2.17 }
  allergens: []
  animalContent: pork
  purchase: { unit: g, grams: 1 }
  art: cut-of-meat

prawns:
  name: Raw peeled prawns
  aisle: meat_fish
  usdaId: '15270'
  per100g: { kcal: 85, proteinG: 20.1, fibreG: 0, fatG: 0.51 }
  allergens: [crustacean, sulphite]
  animalContent: seafood
  purchase: { unit: g, grams: 1 }
  art: shrimp

salmon:
  name: Salmon fillet
  aisle: meat_fish
  usdaId: '15076'
  per100g: { kcal: 142, proteinG: 19.84, fibreG: 0, fatG: 6.34 }
  allergens: [fish]
  animalContent: seafood
  purchase: { unit: g, grams: 1 }
  art: fish

smoked-haddock:
  name: Smoked haddock
  aisle: meat_fish
  usdaId: '15035'
  per100g: { kcal: 116, proteinG: 25.23, fibreG: 0, fatG: 0.96 }
  allergens: [fish]
  animalContent: seafood
  purchase: { unit: g, grams: 1 }
  art: fish

smoked-salmon:
  name: Smoked salmon
  aisle: meat_fish
  usdaId: '15077'
  per100g: { kcal: 117, proteinG: 18.28, fibreG: 0, fatG: 4.32 }
  allergens: [fish]
  animalContent: seafood
  purchase: { unit: pack, grams: 100 }
  art: fish

steak:
  name: Lean sirloin steak
  aisle: meat_fish
  usdaId: '23611'
  per100g: { kcal: 131, proteinG: 22.09, fibreG: 0, fatG: 4.08 }
  allergens: []
  animalContent: meat
  contains: [beef]
  purchase: { unit: g, grams: 1 }
  art: cut-of-meat

turkey-mince:
  name: Turkey breast mince
  aisle: meat_fish
  usdaId: '05662'
  per100g: { kcal: 112, proteinG: 23.57, fibreG: 0, fatG: 1.95 }
  allergens: []
  animalContent: meat
  purchase: { unit: g, grams: 1 }
  art: poultry-leg

turkey-slices:
  name: Sliced turkey breast
  aisle: meat_fish
  usdaId: '07046'
  per100g: { kcal: 109, proteinG: 21.81, fibreG: 0.5, fatG: 0.83 }
  allergens: []
  animalContent: meat
  gramsPerUnit: { slice: 28 }
  purchase: { unit: pack, grams: 140 }
  art: poultry-leg

almond-milk:
  name: Unsweetened almond milk
  aisle: chilled
  usdaId: '14091'
  per100g: { kcal: 15, proteinG: 0.4, fibreG: 0.2, fatG: 0.96 }
  allergens: [tree_nut]
  animalContent: none
  gramsPerUnit: { ml: 1 }
  purchase: { unit: carton, grams: 1000 }

cheddar:
  name: Reduced-fat Cheddar cheese
  aisle: chilled
  usdaId: '01260'
  per100g: { kcal: 316, proteinG: 27.35, fibreG: 0, fatG: 20.41 }
  allergens: [milk]
  animalContent: animal_product
  purchase: { unit: pack, grams: 200 }
  art: cheese-wedge

cottage-cheese:
  name: Low-fat cottage cheese
  aisle: chilled
  usdaId: '01016'
  per100g: { kcal: 72, proteinG: 12.39, fibreG: 0, fatG: 1.02 }
  allergens: [milk]
  animalContent: animal_product
  purchase: { unit: tub, grams: 300 }

egg:
  name: Eggs
  aisle: chilled
  usdaId: '01123'
  per100g: { kcal: 143, proteinG: 12.56, fibreG: 0, fatG: 9.51 }
  allergens: [egg]
  animalContent: animal_product
  gramsPerUnit: { piece: 50 }
  purchase: { unit: piece, grams: 50 }
  isIndivisible: true
  art: egg

egg-whites:
  name: Liquid egg whites
  aisle: chilled
  usdaId: '01124'
  per100g: { kcal: 52, proteinG: 10.9, fibreG: 0, fatG: 0.17 }
  allergens: [egg]
  animalContent: animal_product
  gramsPerUnit: { ml: 1.03 }
  purchase: { unit: carton, grams: 500 }
  art: egg

feta:
  name: Feta cheese
  aisle: chilled
  usdaId: '01019'
  per100g: { kcal: 265, proteinG: 14.21, fibreG: 0, fatG: 21.49 }
  allergens: [milk]
  animalContent: animal_product
  purchase: { unit: pack, grams: 200 }
  art: cheese-wedge

hard-cheese:
  name: Vegetarian Italian hard cheese
  aisle: chilled
  usdaId: '01033'
  per100g: { kcal: 392, proteinG: 35.75, fibreG: 0, fatG: 25 }
  allergens: [milk, egg]
  animalContent: animal_product
  contains: [parmesan]
  purchase: { unit: pack, grams: 150 }
  art: cheese-wedge

hummus:
  name: Hummus
  aisle: chilled
  usdaId: '16158'
  per100g: { kcal: 237, proteinG: 7.78, fibreG: 5.5, fatG: 17.82 }
  allergens: [sesame]
  animalContent: none
  contains: [chickpeas, tahini, garlic, lemon, rapeseed oil, sunflower oil]
  gramsPerUnit: { tbsp: 15 }
  purchase: { unit: tub, grams: 200 }

kefir:
  name: Plain kefir
  aisle: chilled
  usdaId: '01289'
  per100g: { kcal: 43, proteinG: 3.79, fibreG: 0, fatG: 1.02 }
  allergens: [milk]
  animalContent: animal_product
  gramsPerUnit: { ml: 1.02 }
  purchase: { unit: bottle, grams: 500 }

milk:
  name: Skimmed milk
  aisle: chilled
  usdaId: '01085'
  per100g: { kcal: 34, proteinG: 3.37, fibreG: 0, fatG: 0.08 }
  allergens: [milk]
  animalContent: animal_product
  gramsPerUnit: { ml: 1.03 }
  purchase: { unit: carton, grams: 1030 }
  art: glass-of-milk

mozzarella:
  name: Light mozzarella cheese
  aisle: chilled
  usdaId: '01028'
  per100g: { kcal: 254, proteinG: 24.26, fibreG: 0, fatG: 15.92 }
  allergens: [milk]
  animalContent: animal_product
  purchase: { unit: pack, grams: 125 }
  art: cheese-wedge

paneer:
  name: Paneer
  aisle: chilled
  usdaId: '14110050'
  per100g: { kcal: 299, proteinG: 15.86, fibreG: 0, fatG: 15.52 }
  allergens: [milk]
  animalContent: animal_product
  purchase: { unit: pack, grams: 225 }
  art: cheese-wedge

ricotta:
  name: Ricotta
  aisle: chilled
  usdaId: '01037'
  per100g: { kcal: 138, proteinG: 11.39, fibreG: 0, fatG: 7.91 }
  allergens: [milk]
  animalContent: animal_product
  purchase: { unit: tub, grams: 250 }

seitan:
  name: Seitan
  aisle: chilled
  usdaId: '48052'
  usdaNote: Wheat gluten at one third of its dry figures, since seitan is about two thirds water
  per100g: { kcal: 122.1, proteinG: 24.8, fibreG: 0.2, fatG: 0.61 }
  allergens: [gluten, soy]
  animalContent: none
  contains: [wheat, garlic]
  purchase: { unit: pack, grams: 250 }

silken-tofu:
  name: Firm silken tofu
  aisle: chilled
  usdaId: '16162'
  per100g: { kcal: 62, proteinG: 6.9, fibreG: 0.1, fatG: 2.7 }
  allergens: [soy]
  animalContent: none
  purchase: { unit: pack, grams: 300 }

soya-milk:
  name: Unsweetened soya milk
  aisle: chilled
  usdaId: '11320100'
  per100g: { kcal: 38, proteinG: 3.55, fibreG: 0, fatG: 2.12 }
  allergens: [soy]
  animalContent: none
  gramsPerUnit: { ml: 1 }
  purchase: { unit: carton, grams: 1000 }

soya-yogurt:
  name: Plain soya yogurt
  aisle: chilled
  usdaId: '16252'
  per100g: { kcal: 66, proteinG: 2.64, fibreG: 0.4, fatG: 1.76 }
  allergens: [soy]
  animalContent: none
  gramsPerUnit: { tbsp: 15 }
  purchase: { unit: tub, grams: 500 }

tempeh:
  name: Tempeh
  aisle: chilled
  usdaId: '16114'
  usdaNote: USDA gives no fibre figure, so none is counted
  per100g: { kcal: 192, proteinG: 20.29, fibreG: 0, fatG: 10.8 }
  allergens: [soy]
  animalContent: none
  contains: [soya beans]
  purchase: { unit: pack, grams: 200 }

tofu:
  name: Extra-firm tofu
  aisle: chilled
  usdaId: '16426'
  per100g: { kcal: 144, proteinG: 17.27, fibreG: 2.3, fatG: 8.72 }
  allergens: [soy]
  animalContent: none
  purchase: { unit: pack, grams: 280 }

yogurt:
  name: Fat-free Greek yogurt
  aisle: chilled
  usdaId: '01256'
  per100g: { kcal: 59, proteinG: 10.19, fibreG: 0, fatG: 0.39 }
  allergens: [milk]
  animalContent: animal_product
  gramsPerUnit: { tbsp: 15 }
  purchase: { unit: tub, grams: 500 }

bread:
  name: Wholemeal bread
  aisle: bakery
  usdaId: '18075'
  per100g: { kcal: 252, proteinG: 12.45, fibreG: 6, fatG: 3.5 }
  allergens: [gluten, soy]
  animalContent: none
  contains: [wheat, yeast, rapeseed oil]
  gramsPerUnit: { slice: 36 }
  purchase: { unit: loaf, grams: 720 }
  isIndivisible: true
  art: bread

chapati:
  name: Wholemeal chapatis
  aisle: bakery
  usdaId: '28285'
  per100g: { kcal: 299, proteinG: 7.85, fibreG: 9.7, fatG: 9.2 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat, rapeseed oil]
  gramsPerUnit: { piece: 43 }
  purchase: { unit: pack, grams: 258 }
  isIndivisible: true
  art: flatbread

corn-tortilla:
  name: Corn tortillas
  aisle: bakery
  usdaId: '18363'
  per100g: { kcal: 218, proteinG: 5.7, fibreG: 6.3, fatG: 2.85 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 26 }
  purchase: { unit: pack, grams: 208 }
  isIndivisible: true

muffin:
  name: Wholemeal English muffins
  aisle: bakery
  usdaId: '18266'
  per100g: { kcal: 203, proteinG: 8.8, fibreG: 6.7, fatG: 2.1 }
  allergens: [gluten, soy, milk]
  animalContent: animal_product
  contains: [wheat, yeast, polenta]
  gramsPerUnit: { piece: 66 }
  purchase: { unit: pack, grams: 264 }
  isIndivisible: true

pitta:
  name: Wholemeal pittas
  aisle: bakery
  usdaId: '18042'
  per100g: { kcal: 262, proteinG: 9.8, fibreG: 6.1, fatG: 1.71 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat, yeast]
  gramsPerUnit: { piece: 64 }
  purchase: { unit: pack, grams: 384 }
  isIndivisible: true
  art: flatbread

wrap:
  name: Wholemeal wraps
  aisle: bakery
  usdaId: '28295'
  per100g: { kcal: 310, proteinG: 9.76, fibreG: 9.8, fatG: 9.76 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat, rapeseed oil]
  gramsPerUnit: { piece: 41 }
  purchase: { unit: pack, grams: 328 }
  isIndivisible: true

broad-beans:
  name: Frozen broad beans
  aisle: frozen
  usdaId: '11088'
  per100g: { kcal: 72, proteinG: 5.6, fibreG: 4.2, fatG: 0.6 }
  allergens: []
  animalContent: none
  contains: [fava]
  purchase: { unit: bag, grams: 500 }
  art: pea-pod

cherries:
  name: Frozen cherries
  aisle: frozen
  usdaId: '09070'
  per100g: { kcal: 63, proteinG: 1.06, fibreG: 2.1, fatG: 0.2 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 400 }
  art: cherries

edamame:
  name: Frozen shelled edamame
  aisle: frozen
  usdaId: '11212'
  per100g: { kcal: 121, proteinG: 11.91, fibreG: 5.2, fatG: 5.2 }
  allergens: [soy]
  animalContent: none
  purchase: { unit: bag, grams: 500 }
  art: pea-pod

mango:
  name: Frozen mango
  aisle: frozen
  usdaId: '09176'
  per100g: { kcal: 60, proteinG: 0.82, fibreG: 1.6, fatG: 0.38 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 400 }
  art: mango

peas:
  name: Frozen peas
  aisle: frozen
  usdaId: '11312'
  per100g: { kcal: 77, proteinG: 5.22, fibreG: 4.5, fatG: 0.4 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }
  art: pea-pod

sweetcorn:
  name: Frozen sweetcorn
  aisle: frozen
  usdaId: '11178'
  per100g: { kcal: 88, proteinG: 3.02, fibreG: 2.1, fatG: 0.78 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }
  art: ear-of-corn

black-beans:
  name: Tinned black beans, drained
  aisle: tins
  usdaId: '16015'
  per100g: { kcal: 132, proteinG: 8.86, fibreG: 8.7, fatG: 0.54 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 240 }
  art: beans

butter-beans:
  name: Tinned butter beans, drained
  aisle: tins
  usdaId: '16072'
  per100g: { kcal: 115, proteinG: 7.8, fibreG: 7, fatG: 0.38 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 240 }
  art: beans

cannellini:
  name: Tinned cannellini beans, drained
  aisle: tins
  usdaId: '16050'
  per100g: { kcal: 139, proteinG: 9.73, fibreG: 6.3, fatG: 0.35 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 240 }
  art: beans

chickpeas:
  name: Tinned chickpeas, drained
  aisle: tins
  usdaId: '16057'
  per100g: { kcal: 164, proteinG: 8.86, fibreG: 7.6, fatG: 2.59 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 240 }

coconut-milk:
  name: Coconut milk
  aisle: tins
  usdaId: '12118'
  usdaNote: USDA gives no fibre figure, so none is counted
  per100g: { kcal: 197, proteinG: 2.02, fibreG: 0, fatG: 21.33 }
  allergens: []
  animalContent: none
  gramsPerUnit: { ml: 0.95, tbsp: 14 }
  purchase: { unit: tin, grams: 380 }
  art: coconut

green-lentils:
  name: Tinned green lentils, drained
  aisle: tins
  usdaId: '16070'
  per100g: { kcal: 116, proteinG: 9.02, fibreG: 7.9, fatG: 0.38 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 240 }

kidney-beans:
  name: Tinned kidney beans, drained
  aisle: tins
  usdaId: '16145'
  per100g: { kcal: 124, proteinG: 7.98, fibreG: 5.5, fatG: 1.05 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 240 }
  art: beans

lupini:
  name: Ready-to-eat lupini beans
  aisle: tins
  usdaId: '16077'
  per100g: { kcal: 119, proteinG: 15.57, fibreG: 2.8, fatG: 2.92 }
  allergens: [lupin]
  animalContent: none
  purchase: { unit: jar, grams: 300 }

olives:
  name: Pitted olives
  aisle: tins
  usdaId: '09193'
  per100g: { kcal: 116, proteinG: 0.84, fibreG: 1.6, fatG: 10.9 }
  allergens: []
  animalContent: none
  purchase: { unit: jar, grams: 160 }
  art: olive

peaches:
  name: Tinned peaches in juice
  aisle: tins
  usdaId: '09238'
  per100g: { kcal: 44, proteinG: 0.63, fibreG: 1.3, fatG: 0.03 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 250 }
  art: peach

sardines:
  name: Tinned sardines, drained
  aisle: tins
  usdaId: '15088'
  per100g: { kcal: 208, proteinG: 24.62, fibreG: 0, fatG: 11.45 }
  allergens: [fish]
  animalContent: seafood
  purchase: { unit: tin, grams: 90 }
  art: fish

tinned-tomatoes:
  name: Tinned chopped tomatoes
  aisle: tins
  usdaId: '11531'
  per100g: { kcal: 16, proteinG: 0.79, fibreG: 1.9, fatG: 0.25 }
  allergens: []
  animalContent: none
  purchase: { unit: tin, grams: 400 }
  art: tomato

tuna:
  name: Tinned tuna in water, drained
  aisle: tins
  usdaId: '15184'
  per100g: { kcal: 116, proteinG: 25.51, fibreG: 0, fatG: 0.82 }
  allergens: [fish]
  animalContent: seafood
  purchase: { unit: tin, grams: 110 }
  art: fish

almonds:
  name: Flaked almonds
  aisle: dry_goods
  usdaId: '12061'
  per100g: { kcal: 579, proteinG: 21.15, fibreG: 12.5, fatG: 49.93 }
  allergens: [tree_nut]
  animalContent: none
  gramsPerUnit: { tbsp: 7 }
  purchase: { unit: bag, grams: 100 }
  art: chestnut

apricots:
  name: Dried apricots
  aisle: dry_goods
  usdaId: '09032'
  per100g: { kcal: 241, proteinG: 3.39, fibreG: 7.3, fatG: 0.51 }
  allergens: [sulphite]
  animalContent: none
  purchase: { unit: bag, grams: 200 }
  art: peach

brown-rice:
  name: Brown rice
  aisle: dry_goods
  usdaId: '20036'
  per100g: { kcal: 367, proteinG: 7.54, fibreG: 3.6, fatG: 3.2 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }
  art: cooked-rice

bulgur:
  name: Bulgur wheat
  aisle: dry_goods
  usdaId: '20012'
  per100g: { kcal: 342, proteinG: 12.29, fibreG: 12.5, fatG: 1.33 }
  allergens: [gluten]
  animalContent: none
  purchase: { unit: bag, grams: 500 }

cashews:
  name: Cashews
  aisle: dry_goods
  usdaId: '12087'
  per100g: { kcal: 553, proteinG: 18.22, fibreG: 3.3, fatG: 43.85 }
  allergens: [tree_nut]
  animalContent: none
  purchase: { unit: bag, grams: 150 }

chia:
  name: Chia seeds
  aisle: dry_goods
  usdaId: '12006'
  per100g: { kcal: 486, proteinG: 16.54, fibreG: 34.4, fatG: 30.74 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tbsp: 12, tsp: 4 }
  purchase: { unit: bag, grams: 150 }

cornflour:
  name: Cornflour
  aisle: dry_goods
  usdaId: '20027'
  per100g: { kcal: 381, proteinG: 0.26, fibreG: 0.9, fatG: 0.05 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 2.7 }
  purchase: { unit: pack, grams: 250 }

couscous:
  name: Couscous
  aisle: dry_goods
  usdaId: '20028'
  per100g: { kcal: 376, proteinG: 12.76, fibreG: 5, fatG: 0.64 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat]
  purchase: { unit: bag, grams: 500 }

crispbread:
  name: Rye crispbreads
  aisle: dry_goods
  usdaId: '18216'
  per100g: { kcal: 366, proteinG: 7.9, fibreG: 16.5, fatG: 1.3 }
  allergens: [gluten]
  animalContent: none
  gramsPerUnit: { piece: 10 }
  purchase: { unit: pack, grams: 250 }
  isIndivisible: true

dates:
  name: Dates
  aisle: dry_goods
  usdaId: '09087'
  per100g: { kcal: 282, proteinG: 2.45, fibreG: 8, fatG: 0.39 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 200 }

gram-flour:
  name: Gram flour
  aisle: dry_goods
  usdaId: '16157'
  per100g: { kcal: 387, proteinG: 22.39, fibreG: 10.8, fatG: 6.69 }
  allergens: []
  animalContent: none
  contains: [chickpeas]
  gramsPerUnit: { tbsp: 8 }
  purchase: { unit: bag, grams: 500 }

hemp:
  name: Shelled hemp seeds
  aisle: dry_goods
  usdaId: '12012'
  per100g: { kcal: 553, proteinG: 31.56, fibreG: 4, fatG: 48.75 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tbsp: 10 }
  purchase: { unit: bag, grams: 200 }

moong-dal:
  name: Split yellow moong dal
  aisle: dry_goods
  usdaId: '16080'
  per100g: { kcal: 347, proteinG: 23.86, fibreG: 16.3, fatG: 1.15 }
  allergens: []
  animalContent: none
  contains: [mung beans, lentils]
  purchase: { unit: bag, grams: 500 }

noodles:
  name: Wholewheat noodles
  aisle: dry_goods
  usdaId: '20124'
  per100g: { kcal: 352, proteinG: 13.87, fibreG: 9.2, fatG: 2.93 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat]
  purchase: { unit: pack, grams: 250 }

nori:
  name: Nori
  aisle: dry_goods
  usdaId: '75232000'
  per100g: { kcal: 298, proteinG: 31.84, fibreG: 5.6, fatG: 4.01 }
  allergens: []
  animalContent: none
  gramsPerUnit: { sheet: 2.5 }
  purchase: { unit: pack, grams: 25 }
  isIndivisible: true

oats:
  name: Porridge oats
  aisle: dry_goods
  usdaId: '08120'
  per100g: { kcal: 379, proteinG: 13.15, fibreG: 10.1, fatG: 6.52 }
  allergens: [gluten]
  animalContent: none
  gramsPerUnit: { tbsp: 6 }
  purchase: { unit: bag, grams: 500 }

orzo:
  name: Orzo
  aisle: dry_goods
  usdaId: '20120'
  per100g: { kcal: 371, proteinG: 13.04, fibreG: 3.2, fatG: 1.51 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat]
  purchase: { unit: bag, grams: 500 }

pasta:
  name: Wholewheat pasta
  aisle: dry_goods
  usdaId: '20124'
  per100g: { kcal: 352, proteinG: 13.87, fibreG: 9.2, fatG: 2.93 }
  allergens: [gluten]
  animalContent: none
  contains: [wheat]
  purchase: { unit: bag, grams: 500 }

pea-protein:
  name: Pea protein powder
  aisle: dry_goods
  usdaId: '14066'
  usdaNote: USDA has no pea protein; whey powder of about 80% protein is the nearest entry
  per100g: { kcal: 352, proteinG: 78.13, fibreG: 3.1, fatG: 1.56 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }

peanuts:
  name: Unsalted peanuts
  aisle: dry_goods
  usdaId: '16390'
  per100g: { kcal: 587, proteinG: 24.35, fibreG: 8.4, fatG: 49.66 }
  allergens: [peanut]
  animalContent: none
  purchase: { unit: bag, grams: 200 }
  art: peanuts

polenta:
  name: Quick polenta
  aisle: dry_goods
  usdaId: '20020'
  per100g: { kcal: 362, proteinG: 8.12, fibreG: 7.3, fatG: 3.59 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }
  art: ear-of-corn

pumpkin-seeds:
  name: Pumpkin seeds
  aisle: dry_goods
  usdaId: '12014'
  per100g: { kcal: 559, proteinG: 30.23, fibreG: 6, fatG: 49.05 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tbsp: 9 }
  purchase: { unit: bag, grams: 150 }

quinoa:
  name: Quinoa
  aisle: dry_goods
  usdaId: '20035'
  per100g: { kcal: 368, proteinG: 14.12, fibreG: 7, fatG: 6.07 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 300 }

red-lentils:
  name: Red lentils
  aisle: dry_goods
  usdaId: '16144'
  per100g: { kcal: 358, proteinG: 23.91, fibreG: 10.8, fatG: 2.17 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }

rice:
  name: White rice
  aisle: dry_goods
  usdaId: '20444'
  per100g: { kcal: 365, proteinG: 7.13, fibreG: 1.3, fatG: 0.66 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }
  art: cooked-rice

rice-cakes:
  name: Rice cakes
  aisle: dry_goods
  usdaId: '19816'
  per100g: { kcal: 387, proteinG: 8.2, fibreG: 4.2, fatG: 2.8 }
  allergens: []
  animalContent: none
  gramsPerUnit: { piece: 9 }
  purchase: { unit: pack, grams: 130 }
  isIndivisible: true

rice-noodles:
  name: Rice noodles
  aisle: dry_goods
  usdaId: '20133'
  per100g: { kcal: 364, proteinG: 5.95, fibreG: 1.6, fatG: 0.56 }
  allergens: []
  animalContent: none
  purchase: { unit: pack, grams: 250 }

sesame-seeds:
  name: Sesame seeds
  aisle: dry_goods
  usdaId: '12023'
  per100g: { kcal: 573, proteinG: 17.73, fibreG: 11.8, fatG: 49.67 }
  allergens: [sesame]
  animalContent: none
  gramsPerUnit: { tsp: 3 }
  purchase: { unit: bag, grams: 100 }

soba:
  name: Soba noodles
  aisle: dry_goods
  usdaId: '20114'
  usdaNote: USDA gives no fibre figure, so none is counted
  per100g: { kcal: 336, proteinG: 14.38, fibreG: 0, fatG: 0.71 }
  allergens: [gluten]
  animalContent: none
  contains: [buckwheat, wheat]
  purchase: { unit: pack, grams: 250 }

soya-mince:
  name: Dried soya mince
  aisle: dry_goods
  usdaId: '41440000'
  per100g: { kcal: 366, proteinG: 51.1, fibreG: 17.5, fatG: 3.33 }
  allergens: [soy]
  animalContent: none
  purchase: { unit: bag, grams: 375 }

soya-protein:
  name: Soya protein powder
  aisle: dry_goods
  usdaId: '16122'
  per100g: { kcal: 335, proteinG: 88.32, fibreG: 0, fatG: 3.39 }
  allergens: [soy]
  animalContent: none
  purchase: { unit: bag, grams: 500 }

split-peas:
  name: Yellow split peas
  aisle: dry_goods
  usdaId: '16085'
  per100g: { kcal: 364, proteinG: 23.12, fibreG: 22.2, fatG: 3.89 }
  allergens: []
  animalContent: none
  purchase: { unit: bag, grams: 500 }

walnuts:
  name: Walnuts
  aisle: dry_goods
  usdaId: '12155'
  per100g: { kcal: 654, proteinG: 15.23, fibreG: 6.7, fatG: 65.21 }
  allergens: [tree_nut]
  animalContent: none
  purchase: { unit: bag, grams: 150 }
  art: chestnut

whey:
  name: Vegetarian whey protein powder
  aisle: dry_goods
  usdaId: '14066'
  per100g: { kcal: 352, proteinG: 78.13, fibreG: 3.1, fatG: 1.56 }
  allergens: [milk, soy]
  animalContent: animal_product
  purchase: { unit: bag, grams: 500 }

yeast:
  name: Nutritional yeast
  aisle: dry_goods
  usdaId: '75236000'
  usdaNote: USDA lists dried yeast only
  per100g: { kcal: 325, proteinG: 40.44, fibreG: 26.9, fatG: 7.61 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tbsp: 5 }
  purchase: { unit: tub, grams: 125 }

baking-powder:
  name: Baking powder
  aisle: cupboard
  usdaId: '18369'
  per100g: { kcal: 53, proteinG: 0, fibreG: 0.2, fatG: 0 }
  allergens: []
  animalContent: none
  contains: [cornflour]
  gramsPerUnit: { tsp: 4.6 }
  purchase: { unit: tub, grams: 170 }

balsamic:
  name: Balsamic vinegar
  aisle: cupboard
  usdaId: '02069'
  usdaNote: USDA gives no fibre figure, so none is counted
  per100g: { kcal: 88, proteinG: 0.49, fibreG: 0, fatG: 0 }
  allergens: [sulphite]
  animalContent: none
  contains: [grapes]
  gramsPerUnit: { tsp: 5.3, tbsp: 16 }
  purchase: { unit: bottle, grams: 250 }

chicken-stock:
  name: Gluten-free chicken stock
  aisle: cupboard
  usdaId: '06194'
  per100g: { kcal: 6, proteinG: 0.64, fibreG: 0, fatG: 0.21 }
  allergens: [celery]
  animalContent: meat
  contains: [onion, carrot, garlic, yeast]
  gramsPerUnit: { ml: 1 }
  purchase: { unit: pack, grams: 4000 }

chilli-flakes:
  name: Chilli flakes
  aisle: cupboard
  usdaId: '02031'
  per100g: { kcal: 318, proteinG: 12.01, fibreG: 27.2, fatG: 17.27 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1.8 }
  purchase: { unit: jar, grams: 30 }
  isSpicy: true

cinnamon:
  name: Ground cinnamon
  aisle: cupboard
  usdaId: '02010'
  per100g: { kcal: 247, proteinG: 3.99, fibreG: 53.1, fatG: 1.24 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 2.6 }
  purchase: { unit: jar, grams: 40 }

cocoa:
  name: Cocoa powder
  aisle: cupboard
  usdaId: '19165'
  per100g: { kcal: 228, proteinG: 19.6, fibreG: 37, fatG: 13.7 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1.8, tbsp: 5.4 }
  purchase: { unit: tub, grams: 250 }
  art: chocolate-bar

cumin:
  name: Ground cumin
  aisle: cupboard
  usdaId: '02014'
  per100g: { kcal: 375, proteinG: 17.81, fibreG: 10.5, fatG: 22.27 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 2.1 }
  purchase: { unit: jar, grams: 40 }

curry-powder:
  name: Mild curry powder
  aisle: cupboard
  usdaId: '02015'
  per100g: { kcal: 325, proteinG: 14.29, fibreG: 53.2, fatG: 14.01 }
  allergens: [mustard, celery]
  animalContent: none
  contains: [coriander, cumin, turmeric, fenugreek, chilli, garlic, ginger, black pepper]
  gramsPerUnit: { tsp: 2 }
  purchase: { unit: jar, grams: 45 }

fish-sauce:
  name: Fish sauce
  aisle: cupboard
  usdaId: '06179'
  per100g: { kcal: 35, proteinG: 5.06, fibreG: 0, fatG: 0.01 }
  allergens: [fish]
  animalContent: seafood
  contains: [anchovy]
  gramsPerUnit: { tsp: 6, tbsp: 18 }
  purchase: { unit: bottle, grams: 200 }

garam-masala:
  name: Garam masala
  aisle: cupboard
  usdaId: '02015'
  usdaNote: Curry powder is the nearest entry
  per100g: { kcal: 325, proteinG: 14.29, fibreG: 53.2, fatG: 14.01 }
  allergens: []
  animalContent: none
  contains: [coriander, cumin, cinnamon, cardamom, cloves, black pepper]
  gramsPerUnit: { tsp: 2 }
  purchase: { unit: jar, grams: 40 }

honey:
  name: Honey
  aisle: cupboard
  usdaId: '19296'
  per100g: { kcal: 304, proteinG: 0.3, fibreG: 0.2, fatG: 0 }
  allergens: []
  animalContent: animal_product
  gramsPerUnit: { tsp: 7 }
  purchase: { unit: jar, grams: 340 }
  art: honey-pot

maple-syrup:
  name: Maple syrup
  aisle: cupboard
  usdaId: '19353'
  per100g: { kcal: 260, proteinG: 0.04, fibreG: 0, fatG: 0.06 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 6.7 }
  purchase: { unit: bottle, grams: 250 }

mayonnaise:
  name: Light mayonnaise
  aisle: cupboard
  usdaId: '04641'
  per100g: { kcal: 238, proteinG: 0.37, fibreG: 0, fatG: 22.22 }
  allergens: [egg, mustard]
  animalContent: animal_product
  contains: [lemon, cornflour, rapeseed oil, vinegar]
  gramsPerUnit: { tbsp: 15 }
  purchase: { unit: jar, grams: 400 }

miso:
  name: White miso
  aisle: cupboard
  usdaId: '16112'
  per100g: { kcal: 198, proteinG: 12.79, fibreG: 5.4, fatG: 6.01 }
  allergens: [soy, gluten]
  animalContent: none
  contains: [rice]
  gramsPerUnit: { tsp: 6, tbsp: 17 }
  purchase: { unit: jar, grams: 200 }

mustard:
  name: Dijon mustard
  aisle: cupboard
  usdaId: '02046'
  per100g: { kcal: 60, proteinG: 3.74, fibreG: 4, fatG: 3.34 }
  allergens: [mustard, sulphite]
  animalContent: none
  contains: [vinegar, wine]
  gramsPerUnit: { tsp: 5 }
  purchase: { unit: jar, grams: 185 }

olive-oil:
  name: Olive oil
  aisle: cupboard
  usdaId: '04053'
  per100g: { kcal: 884, proteinG: 0, fibreG: 0, fatG: 100 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 4.5, tbsp: 13.5 }
  purchase: { unit: bottle, grams: 460 }

oregano:
  name: Dried oregano
  aisle: cupboard
  usdaId: '02027'
  per100g: { kcal: 265, proteinG: 9, fibreG: 42.5, fatG: 4.28 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1 }
  purchase: { unit: jar, grams: 12 }

oyster-sauce:
  name: Oyster sauce
  aisle: cupboard
  usdaId: '06176'
  per100g: { kcal: 51, proteinG: 1.35, fibreG: 0.3, fatG: 0.25 }
  allergens: [mollusc, gluten, soy]
  animalContent: seafood
  contains: [wheat, cornflour]
  gramsPerUnit: { tsp: 6, tbsp: 18 }
  purchase: { unit: bottle, grams: 250 }

paprika:
  name: Smoked paprika
  aisle: cupboard
  usdaId: '02028'
  per100g: { kcal: 282, proteinG: 14.14, fibreG: 34.9, fatG: 12.89 }
  allergens: []
  animalContent: none
  contains: [red pepper]
  gramsPerUnit: { tsp: 2.3 }
  purchase: { unit: jar, grams: 45 }

peanut-butter:
  name: Peanut butter
  aisle: cupboard
  usdaId: '16398'
  per100g: { kcal: 598, proteinG: 22.21, fibreG: 5, fatG: 51.36 }
  allergens: [peanut]
  animalContent: none
  gramsPerUnit: { tsp: 5.3, tbsp: 16 }
  purchase: { unit: jar, grams: 340 }
  art: peanuts

pesto:
  name: Vegetarian basil pesto
  aisle: cupboard
  usdaId: '06626'
  per100g: { kcal: 418, proteinG: 9.83, fibreG: 1.8, fatG: 37.6 }
  allergens: [milk, tree_nut, egg]
  animalContent: animal_product
  contains: [pine nuts, cashews, cheese, garlic, olive oil, sunflower oil]
  gramsPerUnit: { tbsp: 16 }
  purchase: { unit: jar, grams: 190 }
  art: herb

rapeseed-oil:
  name: Rapeseed oil
  aisle: cupboard
  usdaId: '04582'
  per100g: { kcal: 884, proteinG: 0, fibreG: 0, fatG: 100 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 4.5 }
  purchase: { unit: bottle, grams: 460 }

rice-vinegar:
  name: Rice vinegar
  aisle: cupboard
  usdaId: '02053'
  usdaNote: Distilled vinegar is the nearest entry
  per100g: { kcal: 18, proteinG: 0, fibreG: 0, fatG: 0 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 5, tbsp: 15 }
  purchase: { unit: bottle, grams: 150 }

salsa:
  name: Tomato salsa
  aisle: cupboard
  usdaId: '06164'
  per100g: { kcal: 29, proteinG: 1.52, fibreG: 1.9, fatG: 0.17 }
  allergens: []
  animalContent: none
  contains: [onion, chilli, red pepper, garlic, coriander, vinegar]
  gramsPerUnit: { tbsp: 16 }
  purchase: { unit: jar, grams: 300 }
  isSpicy: true
  art: tomato

sesame-oil:
  name: Toasted sesame oil
  aisle: cupboard
  usdaId: '04058'
  per100g: { kcal: 884, proteinG: 0, fibreG: 0, fatG: 100 }
  allergens: [sesame]
  animalContent: none
  gramsPerUnit: { tsp: 4.5 }
  purchase: { unit: bottle, grams: 230 }

soy-sauce:
  name: Soy sauce
  aisle: cupboard
  usdaId: '16123'
  per100g: { kcal: 53, proteinG: 8.14, fibreG: 0.8, fatG: 0.57 }
  allergens: [soy, gluten]
  animalContent: none
  contains: [wheat]
  gramsPerUnit: { tsp: 5.3, tbsp: 16 }
  purchase: { unit: bottle, grams: 170 }

sriracha:
  name: Sriracha
  aisle: cupboard
  usdaId: '06631'
  per100g: { kcal: 93, proteinG: 1.93, fibreG: 2.2, fatG: 0.93 }
  allergens: [sulphite]
  animalContent: none
  contains: [chilli, garlic, vinegar]
  gramsPerUnit: { tsp: 6.5 }
  purchase: { unit: bottle, grams: 250 }
  isSpicy: true
  art: hot-pepper

tahini:
  name: Tahini
  aisle: cupboard
  usdaId: '12166'
  per100g: { kcal: 595, proteinG: 17, fibreG: 9.3, fatG: 53.76 }
  allergens: [sesame]
  animalContent: none
  gramsPerUnit: { tsp: 5, tbsp: 15 }
  purchase: { unit: jar, grams: 300 }

tamari:
  name: Gluten-free tamari
  aisle: cupboard
  usdaId: '16124'
  per100g: { kcal: 60, proteinG: 10.51, fibreG: 0.8, fatG: 0.1 }
  allergens: [soy]
  animalContent: none
  gramsPerUnit: { tsp: 6, tbsp: 18 }
  purchase: { unit: bottle, grams: 170 }

thyme:
  name: Dried thyme
  aisle: cupboard
  usdaId: '02042'
  per100g: { kcal: 276, proteinG: 9.11, fibreG: 37, fatG: 7.43 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 1 }
  purchase: { unit: jar, grams: 17 }

tomato-puree:
  name: Tomato purée
  aisle: cupboard
  usdaId: '11546'
  per100g: { kcal: 82, proteinG: 4.32, fibreG: 4.1, fatG: 0.47 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tbsp: 16 }
  purchase: { unit: tube, grams: 200 }

turmeric:
  name: Ground turmeric
  aisle: cupboard
  usdaId: '02043'
  per100g: { kcal: 312, proteinG: 9.68, fibreG: 22.7, fatG: 3.25 }
  allergens: []
  animalContent: none
  gramsPerUnit: { tsp: 3 }
  purchase: { unit: jar, grams: 45 }

vanilla:
  name: Vanilla extract
  aisle: cupboard
  usdaId: '02050'
  per100g: { kcal: 288, proteinG: 0.06, fibreG: 0, fatG: 0.06 }
  allergens: []
  animalContent: none
  contains: [alcohol]
  gramsPerUnit: { tsp: 4.2 }
  purchase: { unit: bottle, grams: 38 }

vegetable-stock:
  name: Gluten-free vegan stock
  aisle: cupboard
  usdaId: '06700'
  per100g: { kcal: 5, proteinG: 0.24, fibreG: 0, fatG: 0.07 }
  allergens: [celery]
  animalContent: none
  contains: [onion, carrot, leek, garlic, tomato, yeast]
  gramsPerUnit: { ml: 1 }
  purchase: { unit: pack, grams: 4000 }

water:
  name: Water
  aisle: cupboard
  usdaId: '14411'
  per100g: { kcal: 0, proteinG: 0, fibreG: 0, fatG: 0 }
  allergens: []
  animalContent: none
  gramsPerUnit: { ml: 1 }
  purchase: null
