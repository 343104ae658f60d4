- id: salmon-and-rice-breakfast
  title: Salmon and rice breakfast
  cuisine: japanese
  course: breakfast
  tags: [standard, full]
  minutes: 18
  art: bento-box
  ingredients:
    salmon: 110 g
    spinach: 80 g
    rice: 40 g
    tamari: 1 tsp
    sesame-seeds: 1 tsp
  steps:
    - Salt the salmon and put the rice on to boil.
    - Grill the fish for 8 minutes, until it flakes.
    - Blanch the spinach, squeeze it dry and dress with the tamari and sesame.

- id: rolled-omelette-with-edamame
  title: Rolled omelette with edamame
  cuisine: japanese
  course: breakfast
  tags: [gentle, standard]
  minutes: 12
  art: plate-omelette
  ingredients:
    egg-whites: 160 ml
    edamame: 70 g
    tamari: 1 tsp
    maple-syrup: 1 tsp
    rice-cakes: 2
    rapeseed-oil: 0.5 tsp
  steps:
    - Beat the egg whites with the tamari and syrup, and boil the edamame for 4 minutes.
    - Cook a thin layer of egg in the oiled pan and roll it up. Repeat, rolling each layer around the last.
    - Slice, and serve with the beans and rice cakes.

- id: miso-oats-with-edamame
  title: Miso oats with edamame
  cuisine: japanese
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 10
  art: porridge
  ingredients:
    edamame: 80 g
    oats: 35 g
    silken-tofu: 120 g
    miso: 1 tsp
    water: 220 ml
  steps:
    - Simmer the oats and edamame in the water for 5 minutes.
    - Whisk in the tofu until creamy and heat through.
    - Take off the heat before stirring in the miso.

- id: miso-salmon-noodles
  title: Miso salmon noodles
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 20
  art: steaming-bowl
  ingredients:
    salmon: 130 g
    pak-choi: 120 g
    soba: 55 g
    miso: 1 tbsp
    ginger: 1 tsp
    water: 350 ml
  steps:
    - Spread half the miso on the salmon and grill for 8 minutes.
    - Boil and rinse the soba. Simmer the pak choi and ginger in the water, then whisk in the remaining miso.
    - Pour the broth over the noodles and lay the salmon on top.

- id: chicken-teriyaki-bowl
  title: Chicken teriyaki bowl
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 25
  art: grain-bowl
  ingredients:
    chicken-thigh: 150 g
    broccoli: 140 g
    rice: 50 g
    tamari: 1 tbsp
    honey: 1 tsp
    ginger: 1 tsp
  steps:
    - Boil the rice, steaming the broccoli above it for the last 5 minutes.
    - Brown the chicken in a non-stick pan for 6 minutes a side, until cooked through.
    - Add the tamari, honey and ginger, turn until lacquered, and slice.

- id: tofu-and-mushroom-hot-pot
  title: Tofu and mushroom hot pot
  cuisine: japanese
  course: main
  tags: [gentle, standard, full]
  minutes: 15
  art: pot-of-food
  ingredients:
    mushrooms: 80 g
    pak-choi: 100 g
    silken-tofu: 220 g
    edamame: 50 g
    rice-noodles: 20 g
    tamari: 2 tsp
    ginger: 1 tsp
    water: 400 ml
  steps:
    - Simmer the sliced mushrooms with the ginger and tamari in the water for 5 minutes.
    - Add the edamame, noodles and pak choi, then large cubes of tofu.
    - Keep it just below the boil for 5 minutes.

- id: chicken-and-egg-rice-bowl
  title: Chicken and egg rice bowl
  cuisine: japanese
  course: main
  tags: [gentle, standard]
  minutes: 20
  art: grain-bowl
  ingredients:
    chicken: 100 g
    egg-whites: 80 ml
    rice: 40 g
    leek: 0.5
    tamari: 2 tsp
    maple-syrup: 0.5 tsp
    water: 120 ml
  steps:
    - Boil the rice. Simmer the sliced leek in the water, tamari and syrup until soft.
    - Add small pieces of chicken and cook for 7 minutes.
    - Pour the egg whites over, cover until set, and slide it all onto the rice.

- id: cold-soba-with-tofu-and-edamame
  title: Cold soba with tofu and edamame
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 15
  art: steaming-bowl
  ingredients:
    edamame: 80 g
    cucumber: 80 g
    tofu: 110 g
    soba: 45 g
    soy-sauce: 1 tbsp
    rice-vinegar: 1 tbsp
    sesame-seeds: 1 tsp
  steps:
    - Boil the soba and edamame together for 5 minutes and rinse until cold.
    - Sear slices of tofu in a dry non-stick pan.
    - Toss with matchsticks of cucumber, the soy sauce, vinegar and sesame.

- id: tuna-sushi-bowl
  title: Tuna sushi bowl
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 18
  art: grain-bowl
  ingredients:
    tuna: 110 g
    avocado: 0.25
    rice: 50 g
    cucumber: 80 g
    edamame: 50 g
    nori: 1 sheet
    rice-vinegar: 1 tbsp
    sriracha: 1 tsp
  steps:
    - Boil the rice and edamame, drain, and season with the vinegar.
    - Mix the tuna with the sriracha.
    - Arrange on the rice with the cucumber and avocado, and crumble the nori over.

- id: ginger-pork-with-shredded-cabbage
  title: Ginger pork with shredded cabbage
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 25
  art: plate-steak
  ingredients:
    pork: 160 g
    ginger: 3 tsp
    cabbage: 120 g
    brown-rice: 50 g
    tamari: 1 tbsp
    apple: 0.25
    rapeseed-oil: 1 tsp
  steps:
    - Boil the rice. Grate the ginger and apple into the tamari and turn thin slices of pork in it.
    - Fry the pork in the oil for 2 minutes a side, add the marinade and let it boil.
    - Serve on a mound of very finely shredded cabbage.

- id: cabbage-and-chickpea-okonomiyaki
  title: Cabbage and chickpea okonomiyaki
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 25
  art: plate-omelette
  ingredients:
    cabbage: 150 g
    spring-onion: 2
    gram-flour: 70 g
    pea-protein: 15 g
    nori: 1 sheet
    sriracha: 1 tsp
    rapeseed-oil: 1 tsp
    water: 150 ml
  steps:
    - Whisk the flour, protein powder and water with salt, and fold in the shredded cabbage and spring onions.
    - Press into the oiled pan and cook, covered, for 7 minutes a side.
    - Zigzag with sriracha and top with strips of nori.

- id: glazed-aubergine-rice-bowl
  title: Glazed aubergine rice bowl
  cuisine: japanese
  course: main
  tags: [standard, full]
  minutes: 25
  art: grain-bowl
  ingredients:
    aubergine: 1
    spring-onion: 1
    rice: 70 g
    tamari: 2 tsp
    maple-syrup: 2 tsp
    ginger: 1 tsp
    rapeseed-oil: 2 tsp
  steps:
    - Boil the rice. Slice the aubergine lengthways and fry it in the oil, covered, for 5 minutes a side.
    - Add the tamari, syrup and ginger and turn until shiny.
    - Lay it over the rice and scatter with spring onion.

- id: salted-edamame
  title: Salted edamame
  cuisine: japanese
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: green-dip
  ingredients:
    edamame: 130 g
    lemon: 0.25
  steps:
    - Boil the edamame for 4 minutes, or 7 if you want them softer.
    - Drain and toss with salt and a little lemon zest.

- id: miso-soup-with-tofu
  title: Miso soup with tofu
  cuisine: japanese
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: bowl-cream
  ingredients:
    silken-tofu: 160 g
    spinach: 20 g
    miso: 2 tsp
    water: 250 ml
  steps:
    - Heat the diced tofu and the spinach in the water until steaming.
    - Loosen the miso with a ladle of the liquid and stir it in without boiling.

- id: smoked-salmon-nori-rolls
  title: Smoked salmon nori rolls
  cuisine: japanese
  course: snack
  tags: [standard, full]
  minutes: 5
  art: sushi
  ingredients:
    smoked-salmon: 70 g
    cucumber: 60 g
    nori: 2 sheet
    avocado: 0.25
  steps:
    - Lay the salmon over the nori, with strips of cucumber and avocado along one edge.
    - Roll up, dampen the end to seal, and cut into bites.
