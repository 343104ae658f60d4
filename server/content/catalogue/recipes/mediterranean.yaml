- id: spinach-and-feta-frittata
  title: Spinach and feta frittata
  cuisine: mediterranean
  course: breakfast
  tags: [standard, full]
  minutes: 15
  art: plate-omelette
  ingredients:
    egg: 2
    spinach: 80 g
    egg-whites: 100 ml
    feta: 25 g
    cherry-tomatoes: 80 g
    olive-oil: 1 tsp
  steps:
    - Wilt the spinach in the oil in a small ovenproof pan.
    - Pour in the eggs beaten with the whites, and dot with the feta and halved tomatoes.
    - Cook for 4 minutes, then grill until puffed and set.

- id: yogurt-with-orange-and-walnuts
  title: Yogurt with orange and walnuts
  cuisine: mediterranean
  course: breakfast
  tags: [standard, full]
  minutes: 5
  art: yogurt
  ingredients:
    orange: 1
    walnuts: 15 g
    yogurt: 250 g
    honey: 1 tsp
  steps:
    - Cut the peel from the orange and slice it over the yogurt, catching the juice.
    - Crumble on the walnuts and drizzle with honey.

- id: sardines-on-tomato-toast
  title: Sardines on tomato toast
  cuisine: mediterranean
  course: breakfast
  tags: [standard, full]
  minutes: 7
  art: toast-pink
  ingredients:
    sardines: 90 g
    tomato: 1
    bread: 1 slice
    lemon: 0.25
    parsley: 1 tbsp
  steps:
    - Toast the bread well and grate the tomato over it.
    - Lay the sardines on top, with a squeeze of lemon and the parsley.

- id: soft-chickpea-and-courgette-pancake
  title: Soft chickpea and courgette pancake
  cuisine: mediterranean
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 15
  art: plate-omelette
  ingredients:
    courgette: 0.5
    gram-flour: 50 g
    pea-protein: 10 g
    yeast: 1 tbsp
    olive-oil: 0.5 tsp
    water: 130 ml
  steps:
    - Whisk the flour, protein powder, yeast and water with a pinch of salt.
    - Stir in the grated, squeezed courgette.
    - Cook in the oil over a low heat, covered, for 5 minutes a side, until set in the middle.

- id: avocado-and-tomato-toast
  title: Avocado and tomato toast
  cuisine: mediterranean
  course: breakfast
  tags: [standard, full]
  minutes: 6
  art: toast-green
  ingredients:
    avocado: 0.5
    cherry-tomatoes: 80 g
    bread: 2 slice
    lemon: 0.25
    olive-oil: 0.5 tsp
  steps:
    - Crush the avocado with the lemon juice and a pinch of salt.
    - Spread it on the toast, press in the halved tomatoes and drizzle with the oil.

- id: lemon-chicken-salad
  title: Lemon chicken salad
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 15
  art: green-salad
  ingredients:
    chicken: 140 g
    lemon: 0.5
    chickpeas: 100 g
    lettuce: 80 g
    cucumber: 80 g
    oregano: 1 tsp
    olive-oil: 2 tsp
  steps:
    - Flatten the chicken, rub it with the oregano and lemon zest, and griddle for 5 minutes a side, until cooked through.
    - Dress the chickpeas, lettuce and cucumber with the oil and lemon juice.
    - Slice the chicken over the top while warm.

- id: mild-cod-and-lentil-stew
  title: Mild cod and lentil stew
  cuisine: mediterranean
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: bowl-golden
  ingredients:
    cod: 130 g
    carrot: 1
    red-lentils: 40 g
    spinach: 40 g
    olive-oil: 1 tsp
    water: 300 ml
  steps:
    - Simmer the lentils and diced carrot in the water for 15 minutes.
    - Stir in the spinach, season, and sit the cod on top.
    - Cover for 6 minutes, until it flakes, and finish with the oil.

- id: greek-lemon-and-rice-soup
  title: Greek lemon and rice soup
  cuisine: mediterranean
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: bowl-cream
  ingredients:
    chicken: 100 g
    lemon: 0.25
    rice: 30 g
    egg-whites: 50 ml
    chicken-stock: 400 ml
    dill: 1 tbsp
  steps:
    - Simmer the rice and chicken in the stock for 15 minutes, then shred the chicken.
    - Whisk the egg whites to a froth with the lemon juice, and slowly add a ladle of broth.
    - Stir this into the pot over a low heat until silky, and add the chicken and dill.

- id: prawns-baked-with-tomato-and-feta
  title: Prawns baked with tomato and feta
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 20
  art: shallow-pan-of-food
  ingredients:
    prawns: 150 g
    tinned-tomatoes: 200 g
    feta: 30 g
    bulgur: 45 g
    garlic: 1 clove
    oregano: 1 tsp
    olive-oil: 1 tsp
  steps:
    - Simmer the bulgur for 10 minutes and drain.
    - Sizzle the garlic in the oil, add the tomatoes and oregano and reduce by a third.
    - Nestle in the prawns, crumble on the feta and grill for 5 minutes, until pink. Serve over the bulgur.

- id: chicken-souvlaki-with-tzatziki
  title: Chicken souvlaki with tzatziki
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 25
  art: stuffed-flatbread
  ingredients:
    chicken-thigh: 150 g
    cucumber: 80 g
    pitta: 1
    yogurt: 4 tbsp
    tomato: 1
    garlic: 1 clove
    oregano: 1 tsp
  steps:
    - Toss chunks of chicken with the oregano and half the garlic, and grill on skewers for 12 minutes, until cooked through.
    - Grate the cucumber, squeeze it dry and mix with the yogurt and remaining garlic.
    - Stuff the warm pitta with chicken, tomato and tzatziki.

- id: tuna-nicoise
  title: Tuna Niçoise
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 20
  art: green-salad
  ingredients:
    tuna: 110 g
    egg: 1
    baby-potatoes: 150 g
    green-beans: 100 g
    olives: 20 g
    mustard: 1 tsp
    lemon: 0.25
    olive-oil: 2 tsp
  steps:
    - Boil the potatoes for 15 minutes, adding the egg after 7 and the beans after 11.
    - Shake the oil, mustard and lemon juice together and dress the vegetables while hot.
    - Top with the tuna, olives and quartered egg.

- id: giant-baked-beans-with-greens
  title: Giant baked beans with greens
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 30
  art: bowl-red
  ingredients:
    butter-beans: 260 g
    tinned-tomatoes: 200 g
    spinach: 80 g
    hemp: 2 tbsp
    garlic: 1 clove
    dill: 2 tbsp
    olive-oil: 1 tsp
  steps:
    - Cook the garlic in the oil for a minute, then add the tomatoes and spinach.
    - Fold in the beans and dill and tip into a baking dish.
    - Scatter with hemp and bake at 200°C for 20 minutes, until the edges catch.

- id: warm-lentil-and-beetroot-salad
  title: Warm lentil and beetroot salad
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 15
  art: grain-bowl
  ingredients:
    green-lentils: 240 g
    rocket: 40 g
    beetroot: 100 g
    pumpkin-seeds: 2 tbsp
    balsamic: 1 tbsp
    orange: 0.5
  steps:
    - Toast the seeds in a dry pan until they pop, and tip them out.
    - Warm the lentils and wedges of beetroot in the pan with the vinegar.
    - Toss with the rocket, orange segments and seeds.

- id: mussel-and-pea-paella
  title: Mussel and pea paella
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 25
  art: shallow-pan-of-food
  ingredients:
    mussels: 130 g
    peas: 70 g
    rice: 50 g
    red-pepper: 0.5
    paprika: 1 tsp
    turmeric: 0.25 tsp
    olive-oil: 1 tsp
    water: 220 ml
  steps:
    - Fry strips of pepper in the oil, then stir in the rice and spices.
    - Add the salted water and simmer, without stirring, for 12 minutes.
    - Scatter on the mussels and peas, cover, and cook for 5 minutes, until piping hot.

- id: lentil-and-spinach-soup-with-lemon
  title: Lentil and spinach soup with lemon
  cuisine: mediterranean
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-brown
  ingredients:
    green-lentils: 240 g
    spinach: 70 g
    carrot: 1
    lemon: 0.25
    yeast: 1 tbsp
    olive-oil: 0.5 tsp
    water: 300 ml
  steps:
    - Soften the finely diced carrot in the oil.
    - Add the lentils and water and simmer for 12 minutes, mashing a few as they cook.
    - Wilt in the spinach and season with the yeast, salt and a little lemon.

- id: lupini-quinoa-and-cucumber-salad
  title: Lupini, quinoa and cucumber salad
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 15
  art: grain-bowl
  ingredients:
    lupini: 170 g
    cucumber: 100 g
    cherry-tomatoes: 100 g
    quinoa: 35 g
    parsley: 3 tbsp
    lemon: 0.5
    olive-oil: 1 tsp
  steps:
    - Boil the quinoa for 12 minutes and cool it under the tap.
    - Rinse the lupini and slip off any tough skins.
    - Toss with the chopped vegetables and parsley, the lemon juice and the oil.

- id: greek-roast-vegetables-with-feta
  title: Greek roast vegetables with feta
  cuisine: mediterranean
  course: main
  tags: [standard, full]
  minutes: 45
  art: shallow-pan-of-food
  ingredients:
    courgette: 1
    tomato: 1
    potato: 250 g
    feta: 30 g
    oregano: 1 tsp
    olive-oil: 1 tbsp
  steps:
    - Slice the vegetables into thin rounds and toss with the oil, oregano and salt.
    - Stand them in rows in a dish and roast at 200°C for 38 minutes.
    - Crumble the feta over while they are hot.

- id: tzatziki-with-soft-pitta
  title: Tzatziki with soft pitta
  cuisine: mediterranean
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: white-dip
  ingredients:
    cucumber: 80 g
    yogurt: 150 g
    pitta: 1
    mint: 2 tsp
  steps:
    - Peel and grate the cucumber, then squeeze out its water.
    - Stir it into the yogurt with the mint, and scoop up with strips of warm pitta.

- id: lemon-and-oregano-lupini
  title: Lemon and oregano lupini
  cuisine: mediterranean
  course: snack
  tags: [standard, full]
  minutes: 3
  art: dip
  ingredients:
    lupini: 120 g
    lemon: 0.25
    oregano: 0.5 tsp
    olive-oil: 0.5 tsp
  steps:
    - Rinse the brine from the beans and pat them dry.
    - Toss with the oil, oregano and lemon, and eat them like olives.

- id: tuna-and-white-bean-cups
  title: Tuna and white bean cups
  cuisine: mediterranean
  course: snack
  tags: [standard, full]
  minutes: 5
  art: green-salad
  ingredients:
    tuna: 55 g
    cannellini: 60 g
    lettuce: 50 g
    lemon: 0.25
    olive-oil: 0.5 tsp
  steps:
    - Fork the tuna and beans together with the oil and lemon juice.
    - Spoon into small, crisp lettuce leaves.
