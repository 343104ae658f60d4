- id: shakshuka
  title: Shakshuka
  cuisine: middle_eastern
  course: breakfast
  tags: [standard, full]
  minutes: 22
  art: shallow-pan-of-food
  ingredients:
    egg: 2
    red-pepper: 0.5
    tinned-tomatoes: 200 g
    chickpeas: 80 g
    yogurt: 80 g
    cumin: 0.5 tsp
    paprika: 0.5 tsp
  steps:
    - Soften strips of pepper in a splash of water with the spices.
    - Add the tomatoes and chickpeas and simmer until a spoon leaves a trail.
    - Break in the eggs, cover for 6 minutes and serve with the cold yogurt.

- id: turkish-eggs-on-herbed-yogurt
  title: Turkish eggs on herbed yogurt
  cuisine: middle_eastern
  course: breakfast
  tags: [gentle, standard]
  minutes: 10
  art: plate-eggs
  ingredients:
    egg: 2
    dill: 1 tbsp
    yogurt: 170 g
    rice-cakes: 2
    paprika: 0.25 tsp
  steps:
    - Stir the dill and a pinch of salt into the yogurt and let it lose its chill.
    - Poach the eggs for 4 minutes and settle them into it.
    - Dust with paprika and scoop up with the rice cakes.

- id: broad-bean-ful-with-tahini
  title: Broad bean ful with tahini
  cuisine: middle_eastern
  course: breakfast
  tags: [standard, full]
  minutes: 12
  art: green-dip
  ingredients:
    broad-beans: 220 g
    tomato: 0.5
    chickpeas: 70 g
    hemp: 1 tbsp
    tahini: 1 tsp
    lemon: 0.25
    cumin: 0.5 tsp
  steps:
    - Simmer the beans and chickpeas for 7 minutes and drain, keeping a little water.
    - Mash coarsely with the cumin, lemon juice and tahini.
    - Top with the diced tomato and the hemp.

- id: date-and-tahini-shake
  title: Date and tahini shake
  cuisine: middle_eastern
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 5
  art: glass-cocoa
  ingredients:
    banana: 0.5
    dates: 20 g
    soya-milk: 250 ml
    soya-protein: 15 g
    tahini: 1 tsp
  steps:
    - Soften the dates in a spoonful of boiling water.
    - Blend with everything else and a few ice cubes until smooth.

- id: chicken-shawarma-plate
  title: Chicken shawarma plate
  cuisine: middle_eastern
  course: main
  tags: [standard, full]
  minutes: 30
  art: plate-chicken
  ingredients:
    chicken-thigh: 160 g
    tomato: 1
    bulgur: 40 g
    hummus: 2 tbsp
    cucumber: 80 g
    cumin: 1 tsp
    paprika: 1 tsp
    cinnamon: 0.25 tsp
  steps:
    - Rub the chicken with the spices and roast at 220°C for 22 minutes, until cooked through.
    - Simmer the bulgur for 10 minutes and mix with the diced tomato and cucumber.
    - Carve the chicken thinly and serve with the hummus.

- id: beef-kofta-with-tabbouleh
  title: Beef kofta with tabbouleh
  cuisine: middle_eastern
  course: main
  tags: [standard, full]
  minutes: 25
  art: plate-meatballs
  ingredients:
    beef-mince: 150 g
    tomato: 1
    bulgur: 45 g
    parsley: 20 g
    lemon: 0.5
    cumin: 1 tsp
    olive-oil: 1 tsp
  steps:
    - Cover the bulgur with boiling water and leave for 15 minutes.
    - Knead the beef with the cumin and salt, shape into fingers and grill for 10 minutes, until cooked through.
    - Drain the bulgur and toss with the chopped parsley and tomato, the lemon and the oil.

- id: baked-falafel-with-tahini-salad
  title: Baked falafel with tahini salad
  cuisine: middle_eastern
  course: main
  tags: [standard, full]
  minutes: 30
  art: falafel
  ingredients:
    cucumber: 100 g
    lemon: 0.5
    chickpeas: 180 g
    pea-protein: 15 g
    gram-flour: 2 tbsp
    parsley: 15 g
    tahini: 2 tsp
    cumin: 1 tsp
    garlic: 1 clove
  steps:
    - Pulse the chickpeas, protein powder, flour, parsley, garlic and cumin to a coarse paste.
    - Shape into patties and bake on paper at 210°C for 20 minutes, turning once.
    - Thin the tahini with lemon juice and water and pour over the falafel and cucumber.

- id: mujaddara-with-crisp-onions
  title: Mujaddara with crisp onions
  cuisine: middle_eastern
  course: main
  tags: [standard, full]
  minutes: 35
  art: grain-bowl
  ingredients:
    red-onion: 1
    green-lentils: 250 g
    brown-rice: 25 g
    hemp: 1 tbsp
    cumin: 1 tsp
    cinnamon: 0.25 tsp
    olive-oil: 1 tsp
  steps:
    - Boil the rice. Fry the finely sliced onion slowly in the oil for 20 minutes, until dark.
    - Lift out half, and add the spices, lentils and drained rice to the pan.
    - Heat through and top with the reserved onion and the hemp.

- id: turkish-red-lentil-soup
  title: Turkish red lentil soup
  cuisine: middle_eastern
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-red
  ingredients:
    carrot: 1
    mint: 1 tbsp
    red-lentils: 75 g
    yeast: 2 tbsp
    tomato-puree: 1 tbsp
    cumin: 0.25 tsp
    water: 450 ml
  steps:
    - Stir the purée and cumin in a warm pan for a minute.
    - Add the lentils, chopped carrot and water and simmer for 20 minutes.
    - Blend with the yeast and sprinkle with the mint.

- id: warm-yogurt-and-chickpea-soup
  title: Warm yogurt and chickpea soup
  cuisine: middle_eastern
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: bowl-cream
  ingredients:
    mint: 1 tbsp
    yogurt: 220 g
    chickpeas: 70 g
    rice: 20 g
    cornflour: 1 tsp
    water: 300 ml
  steps:
    - Simmer the rice and chickpeas in the water for 14 minutes.
    - Whisk the yogurt with the cornflour and a ladle of the hot liquid.
    - Stir it in and heat slowly, without boiling, for 5 minutes. Add the mint and salt.

- id: tahini-baked-cod-with-couscous
  title: Tahini baked cod with couscous
  cuisine: middle_eastern
  course: main
  tags: [standard, full]
  minutes: 22
  art: plate-fish
  ingredients:
    cod: 170 g
    asparagus: 120 g
    lemon: 0.5
    couscous: 50 g
    tahini: 1 tbsp
    garlic: 1 clove
  steps:
    - Whisk the tahini with the lemon juice, garlic and water until it pours like cream.
    - Spoon it over the cod and bake beside the asparagus at 200°C for 14 minutes.
    - Soak the couscous in boiling water for 5 minutes and fluff it up.

- id: chicken-and-apricot-tagine
  title: Chicken and apricot tagine
  cuisine: middle_eastern
  course: main
  tags: [gentle, standard, full]
  minutes: 35
  art: bowl-brown
  ingredients:
    chicken: 130 g
    apricots: 20 g
    carrot: 1
    quinoa: 30 g
    cinnamon: 0.25 tsp
    ginger: 1 tsp
    water: 250 ml
  steps:
    - Simmer the carrot, chopped apricots, ginger and cinnamon in the water for 12 minutes.
    - Add chunks of chicken, cover and cook very gently for 15 minutes.
    - Meanwhile, boil the quinoa to soak up the sauce.

- id: broad-bean-and-dill-pilaf
  title: Broad bean and dill pilaf
  cuisine: middle_eastern
  course: main
  tags: [gentle, standard, full]
  minutes: 20
  art: grain-bowl
  ingredients:
    broad-beans: 200 g
    dill: 3 tbsp
    quinoa: 35 g
    yeast: 2 tbsp
    hemp: 1 tbsp
    turmeric: 0.25 tsp
    water: 180 ml
  steps:
    - Pour boiling water over the beans and pop them from their skins.
    - Simmer the quinoa with the turmeric in the water, covered, for 10 minutes.
    - Add the beans and dill, steam for 6 more, and fork in the yeast and hemp.

- id: boiled-eggs-with-cumin-salt
  title: Boiled eggs with cumin salt
  cuisine: middle_eastern
  course: snack
  tags: [standard, full]
  minutes: 10
  art: plate-eggs
  ingredients:
    egg: 2
    cherry-tomatoes: 80 g
    cumin: 0.25 tsp
  steps:
    - Boil the eggs for 8 minutes, cool them under the tap and peel.
    - Mix the cumin with a pinch of salt and dip the eggs and tomatoes in it.

- id: green-pea-hummus-with-peppers
  title: Green pea hummus with peppers
  cuisine: middle_eastern
  course: snack
  tags: [standard, full]
  minutes: 6
  art: green-dip
  ingredients:
    peas: 100 g
    red-pepper: 0.5
    chickpeas: 40 g
    tahini: 1 tsp
    yeast: 1 tbsp
    lemon: 0.25
  steps:
    - Boil the peas for 2 minutes and cool them.
    - Blend with the chickpeas, tahini, yeast and lemon juice, and serve with strips of pepper.

- id: kiwi-and-kefir-cup
  title: Kiwi and kefir cup
  cuisine: middle_eastern
  course: snack
  tags: [gentle, standard, full]
  minutes: 3
  art: yogurt
  ingredients:
    kiwi: 1
    yogurt: 100 g
    kefir: 100 ml
  steps:
    - Stir the kefir into the yogurt until pourable.
    - Peel and chop the kiwi and add it just before eating, as it turns dairy bitter if left.
