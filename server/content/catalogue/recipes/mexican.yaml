- id: huevos-rancheros
  title: Huevos rancheros
  cuisine: mexican
  course: breakfast
  tags: [standard, full]
  minutes: 15
  art: cooking
  ingredients:
    egg: 2
    black-beans: 120 g
    corn-tortilla: 2
    salsa: 3 tbsp
    coriander: 1 tbsp
    rapeseed-oil: 0.5 tsp
  steps:
    - Heat the beans with a splash of water and mash them roughly.
    - Char the tortillas in a dry pan, then fry the eggs in the oil.
    - Spread the tortillas with beans and top with the eggs, salsa and coriander.

- id: tofu-breakfast-burrito
  title: Tofu breakfast burrito
  cuisine: mexican
  course: breakfast
  tags: [standard, full]
  minutes: 15
  art: burrito
  ingredients:
    tofu: 130 g
    red-pepper: 0.5
    wrap: 1
    salsa: 2 tbsp
    cumin: 0.5 tsp
    turmeric: 0.25 tsp
  steps:
    - Crumble the tofu into a hot non-stick pan with the diced pepper and spices, and fry for 6 minutes.
    - Pile it onto the wrap with the salsa.
    - Roll tightly and toast, seam down, to seal.

- id: warm-cinnamon-atole
  title: Warm cinnamon atole
  cuisine: mexican
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 8
  art: glass-gold
  ingredients:
    banana: 0.5
    polenta: 20 g
    pea-protein: 30 g
    cinnamon: 0.5 tsp
    maple-syrup: 1 tsp
    water: 320 ml
  steps:
    - Whisk the polenta and cinnamon into the water and simmer for 5 minutes.
    - Cool a little, then blend with the banana, protein powder and syrup. Sip it from a mug.

- id: chicken-fajitas
  title: Chicken fajitas
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 20
  art: burrito
  ingredients:
    chicken: 150 g
    red-pepper: 1
    red-onion: 0.5
    corn-tortilla: 4
    lime: 0.5
    paprika: 1 tsp
    cumin: 0.5 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Toss strips of chicken, pepper and onion with the oil and spices.
    - Sear in a very hot pan for 8 minutes, until charred and cooked through.
    - Squeeze on the lime and fold into warm tortillas.

- id: fish-tacos-with-lime-slaw
  title: Fish tacos with lime slaw
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 20
  art: taco
  ingredients:
    cod: 160 g
    lime: 0.5
    cabbage: 100 g
    corn-tortilla: 4
    avocado: 0.25
    paprika: 1 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Shred the cabbage finely and leave it in the lime juice with a pinch of salt.
    - Dust the cod with paprika and fry in the oil for 3 minutes a side.
    - Flake into warm tortillas with the slaw and avocado.

- id: beef-burrito-bowl
  title: Beef burrito bowl
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 25
  art: grain-bowl
  ingredients:
    beef-mince: 120 g
    black-beans: 100 g
    brown-rice: 40 g
    lettuce: 60 g
    salsa: 3 tbsp
    cumin: 1 tsp
  steps:
    - Boil the rice for 22 minutes.
    - Brown the beef with the cumin until crisp in places, then add the beans.
    - Build a bowl of rice, beef, shredded lettuce and salsa.

- id: chicken-and-lime-broth
  title: Chicken and lime broth
  cuisine: mexican
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: bowl-golden
  ingredients:
    chicken: 130 g
    sweetcorn: 70 g
    courgette: 0.5
    rice: 20 g
    lime: 0.25
    chicken-stock: 400 ml
    coriander: 1 tbsp
  steps:
    - Poach the chicken with the rice in the stock for 12 minutes.
    - Add the diced courgette and corn and cook for 5 more.
    - Shred the chicken, checking that it is white throughout, and finish with lime and coriander.

- id: smooth-black-bean-soup
  title: Smooth black bean soup
  cuisine: mexican
  course: main
  tags: [gentle, standard, full]
  minutes: 20
  art: bowl-brown
  ingredients:
    black-beans: 230 g
    carrot: 1
    yeast: 2 tbsp
    cumin: 0.5 tsp
    lime: 0.25
    water: 300 ml
  steps:
    - Toast the cumin in the pan until it smells warm.
    - Add the beans, grated carrot and water and simmer for 12 minutes.
    - Blend with the yeast until completely smooth, and brighten with lime.

- id: lentil-and-walnut-tacos
  title: Lentil and walnut tacos
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 20
  art: taco
  ingredients:
    green-lentils: 220 g
    walnuts: 12 g
    corn-tortilla: 2
    salsa: 3 tbsp
    lettuce: 50 g
    yeast: 2 tbsp
    paprika: 1 tsp
    cumin: 0.5 tsp
  steps:
    - Toast the chopped walnuts with the spices.
    - Add the lentils and yeast and fry until dry and crumbly.
    - Spoon into warm tortillas with the lettuce and salsa.

- id: three-bean-chilli
  title: Three-bean chilli
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 30
  art: bowl-red
  ingredients:
    kidney-beans: 100 g
    red-pepper: 0.5
    black-beans: 80 g
    cannellini: 80 g
    soya-mince: 25 g
    tinned-tomatoes: 200 g
    cocoa: 1 tsp
    chilli-flakes: 0.5 tsp
    water: 120 ml
  steps:
    - Char the diced pepper in a dry pan with the chilli.
    - Add all the beans, the soya mince, tomatoes and water, and simmer for 20 minutes.
    - Stir in the cocoa for depth, and season.

- id: seitan-tinga-tostadas
  title: Seitan tinga tostadas
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 20
  art: taco
  ingredients:
    seitan: 150 g
    avocado: 0.25
    tinned-tomatoes: 150 g
    onion: 0.5
    corn-tortilla: 2
    paprika: 1 tsp
    chilli-flakes: 0.25 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Crisp the tortillas in the oven at 200°C for 7 minutes.
    - Fry the sliced onion and torn seitan in the oil, then add the tomatoes and spices and cook until jammy.
    - Heap onto the tortillas and top with avocado.

- id: cheesy-quinoa-stuffed-peppers
  title: Cheesy quinoa stuffed peppers
  cuisine: mexican
  course: main
  tags: [standard, full]
  minutes: 35
  art: shallow-pan-of-food
  ingredients:
    red-pepper: 2
    black-beans: 100 g
    quinoa: 30 g
    cottage-cheese: 120 g
    cheddar: 25 g
    cumin: 0.5 tsp
  steps:
    - Halve the peppers and roast at 200°C for 15 minutes while the quinoa boils.
    - Mix the drained quinoa with the beans, cottage cheese and cumin.
    - Fill the peppers, cover with grated Cheddar and bake for 15 minutes.

- id: prawn-and-avocado-cocktail
  title: Prawn and avocado cocktail
  cuisine: mexican
  course: snack
  tags: [standard, full]
  minutes: 8
  art: green-salad
  ingredients:
    prawns: 90 g
    avocado: 0.25
    salsa: 2 tbsp
    cucumber: 50 g
    lime: 0.25
  steps:
    - Simmer the prawns for 3 minutes, until pink, and chill them in cold water.
    - Chop and mix with the diced avocado and cucumber, the salsa and the lime juice.

- id: smoky-pumpkin-seeds-and-broad-beans
  title: Smoky pumpkin seeds and broad beans
  cuisine: mexican
  course: snack
  tags: [standard, full]
  minutes: 6
  art: green-dip
  ingredients:
    broad-beans: 120 g
    pumpkin-seeds: 2 tbsp
    paprika: 0.5 tsp
    lime: 0.25
  steps:
    - Boil the beans for 3 minutes and drain well.
    - Toast them with the seeds and paprika until the seeds crackle, then add the lime and salt.
