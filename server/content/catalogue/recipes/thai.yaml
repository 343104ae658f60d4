- id: prawn-rice-soup
  title: Prawn rice soup
  cuisine: thai
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 20
  art: bowl-cream
  ingredients:
    prawns: 120 g
    ginger: 2 tsp
    rice: 40 g
    fish-sauce: 1 tsp
    coriander: 1 tbsp
    water: 450 ml
  steps:
    - Boil the rice in the water with shreds of ginger for 15 minutes.
    - Add the chopped prawns and simmer for 3 minutes, until pink.
    - Season with the fish sauce and coriander.

- id: mango-and-coconut-chia-pot
  title: Mango and coconut chia pot
  cuisine: thai
  course: breakfast
  tags: [standard, full]
  minutes: 5
  art: yogurt
  ingredients:
    mango: 100 g
    coconut-milk: 1 tbsp
    chia: 2 tbsp
    pea-protein: 28 g
    lime: 0.25
    water: 200 ml
  steps:
    - The night before, whisk the protein powder, coconut milk and water, then stir in the chia.
    - Put the mango on top to thaw in the fridge, and add lime zest in the morning.

- id: chicken-larb-with-rice
  title: Chicken larb with rice
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 20
  art: green-salad
  ingredients:
    chicken: 160 g
    lime: 1
    lettuce: 80 g
    rice: 45 g
    red-onion: 0.25
    mint: 3 tbsp
    fish-sauce: 2 tsp
    chilli-flakes: 0.5 tsp
  steps:
    - Toast a spoonful of the rice until golden and pound it. Boil the rest.
    - Mince the chicken and cook it in a splash of water for 7 minutes, until no pink remains.
    - Toss with the lime juice, fish sauce, chilli, onion, mint and toasted rice, and eat from lettuce leaves.

- id: turkey-with-basil-and-chilli
  title: Turkey with basil and chilli
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 18
  art: stir-fry
  ingredients:
    turkey-mince: 150 g
    basil: 3 tbsp
    green-beans: 120 g
    rice: 50 g
    chilli: 1
    garlic: 2 clove
    fish-sauce: 2 tsp
    rapeseed-oil: 2 tsp
  steps:
    - Boil the rice. Pound the garlic and chilli and fry them in the oil.
    - Add the turkey and finely sliced beans and stir-fry for 7 minutes.
    - Season with the fish sauce and wilt in the basil off the heat.

- id: tofu-pad-thai
  title: Tofu pad Thai
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 20
  art: stir-fry
  ingredients:
    peanuts: 10 g
    lime: 0.5
    tofu: 160 g
    rice-noodles: 45 g
    beansprouts: 100 g
    tamari: 1 tbsp
    maple-syrup: 1 tsp
  steps:
    - Soak the noodles in boiling water until pliable.
    - Brown cubes of tofu in a non-stick wok, then add the beansprouts and noodles and fry until hot through.
    - Toss with the tamari, syrup and lime juice, and top with crushed peanuts.

- id: salmon-in-green-coconut-curry
  title: Salmon in green coconut curry
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 25
  art: bowl-green
  ingredients:
    salmon: 130 g
    coconut-milk: 40 ml
    courgette: 0.5
    rice: 40 g
    coriander: 15 g
    lemongrass: 1 stick
    chilli: 0.5
    fish-sauce: 1 tsp
    water: 150 ml
  steps:
    - Boil the rice. Blend the coriander, lemongrass and chilli with the water.
    - Simmer this with the coconut milk and sliced courgette for 6 minutes.
    - Add chunks of salmon, poach for 5 minutes and season with fish sauce.

- id: clear-lemongrass-soup-with-prawns
  title: Clear lemongrass soup with prawns
  cuisine: thai
  course: main
  tags: [gentle, standard]
  minutes: 18
  art: pot-of-food
  ingredients:
    prawns: 150 g
    mushrooms: 80 g
    rice-noodles: 40 g
    lemongrass: 1 stick
    lime: 0.25
    fish-sauce: 1 tsp
    water: 450 ml
  steps:
    - Bruise the lemongrass and steep it in the simmering water for 8 minutes.
    - Add the sliced mushrooms, noodles and prawns and cook for 4 minutes.
    - Remove the lemongrass and season lightly with fish sauce and lime.

- id: tempeh-satay-with-cucumber
  title: Tempeh satay with cucumber
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 20
  art: plate-tofu
  ingredients:
    peanut-butter: 2 tsp
    cucumber: 120 g
    tempeh: 140 g
    rice: 30 g
    tamari: 2 tsp
    lime: 0.5
    curry-powder: 1 tsp
  steps:
    - Boil the rice. Rub cubes of tempeh with the curry powder and half the tamari, and grill on skewers for 10 minutes.
    - Whisk the peanut butter with the lime juice, the remaining tamari and hot water.
    - Serve with the sauce and chunks of cucumber.

- id: thai-beef-noodle-salad
  title: Thai beef noodle salad
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 18
  art: green-salad
  ingredients:
    steak: 150 g
    lime: 1
    rice-noodles: 45 g
    cucumber: 100 g
    cherry-tomatoes: 80 g
    cashews: 10 g
    mint: 2 tbsp
    fish-sauce: 2 tsp
    chilli: 0.5
  steps:
    - Sear the steak for 3 minutes a side and rest it while the noodles soak.
    - Mix the lime juice, fish sauce and sliced chilli with the resting juices.
    - Toss with the sliced beef, noodles, vegetables, mint and cashews.

- id: lemongrass-carrot-and-lentil-soup
  title: Lemongrass, carrot and lentil soup
  cuisine: thai
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-golden
  ingredients:
    carrot: 1
    coconut-milk: 1 tbsp
    red-lentils: 70 g
    pea-protein: 10 g
    lemongrass: 1 stick
    ginger: 1 tsp
    water: 450 ml
  steps:
    - Simmer the lentils, sliced carrot, ginger and bruised lemongrass in the water for 18 minutes.
    - Take out the lemongrass and blend with the protein powder.
    - Season and swirl in the coconut milk.

- id: mango-and-cashew-fried-rice
  title: Mango and cashew fried rice
  cuisine: thai
  course: main
  tags: [standard, full]
  minutes: 20
  art: stir-fry
  ingredients:
    mango: 80 g
    red-pepper: 0.5
    rice: 70 g
    cashews: 15 g
    green-beans: 70 g
    lime: 0.25
    rapeseed-oil: 2 tsp
  steps:
    - Boil the rice for 10 minutes and spread it out to steam dry.
    - Stir-fry the cashews, diced pepper and sliced beans in the oil for 5 minutes.
    - Add the rice and mango, fry until hot, and season with salt and lime.

- id: chicken-and-mango-lettuce-cups
  title: Chicken and mango lettuce cups
  cuisine: thai
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: green-salad
  ingredients:
    cooked-chicken: 60 g
    mango: 60 g
    lettuce: 40 g
    mint: 2 tsp
  steps:
    - Thaw and dice the mango, and shred the chicken finely.
    - Mix with the mint and spoon into the softest lettuce leaves.

- id: mango-and-lime-whip
  title: Mango and lime whip
  cuisine: thai
  course: snack
  tags: [gentle, standard, full]
  minutes: 4
  art: glass-gold
  ingredients:
    mango: 100 g
    lime: 0.25
    pea-protein: 20 g
    water: 80 ml
  steps:
    - Blend the frozen mango with the protein powder and lime juice.
    - Add the water a little at a time, until it turns like soft sorbet.
