- id: masala-omelette
  title: Masala omelette
  cuisine: indian
  course: breakfast
  tags: [standard, full]
  minutes: 12
  art: plate-omelette
  ingredients:
    egg: 2
    tomato: 0.5
    egg-whites: 100 ml
    chapati: 1
    red-onion: 0.25
    chilli: 0.25
    coriander: 1 tbsp
    rapeseed-oil: 0.5 tsp
  steps:
    - Beat the eggs and whites with the finely chopped vegetables and coriander.
    - Pour into the hot oil and cook for 2 minutes a side.
    - Roll it up in the warm chapati.

- id: tofu-bhurji
  title: Tofu bhurji
  cuisine: indian
  course: breakfast
  tags: [standard, full]
  minutes: 12
  art: plate-scramble
  ingredients:
    tofu: 160 g
    peas: 60 g
    tomato: 1
    ginger: 1 tsp
    turmeric: 0.25 tsp
    garam-masala: 0.5 tsp
    rapeseed-oil: 0.5 tsp
  steps:
    - Fry the ginger and spices in the oil, then cook the chopped tomato down to a paste.
    - Crumble in the tofu, add the peas and stir for 5 minutes.

- id: moong-dal-and-spinach-chilla
  title: Moong dal and spinach chilla
  cuisine: indian
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 20
  art: flatbread
  ingredients:
    spinach: 40 g
    ginger: 1 tsp
    moong-dal: 70 g
    yeast: 2 tbsp
    cumin: 0.25 tsp
    rapeseed-oil: 0.5 tsp
    water: 100 ml
  steps:
    - Soak the dal overnight and drain it.
    - Blend with the water, spinach, ginger, yeast and cumin to a pouring batter.
    - Spread thinly in a lightly oiled pan and cook each pancake for 3 minutes a side.

- id: mango-breakfast-lassi
  title: Mango breakfast lassi
  cuisine: indian
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 4
  art: glass-gold
  ingredients:
    mango: 120 g
    yogurt: 200 g
    milk: 120 ml
    chia: 1 tsp
  steps:
    - Blend the mango, still frozen, with the yogurt and milk.
    - Stir in the chia and leave for 2 minutes to thicken.

- id: lemon-rice-with-potato-and-peas
  title: Lemon rice with potato and peas
  cuisine: indian
  course: breakfast
  tags: [standard, full]
  minutes: 20
  art: grain-bowl
  ingredients:
    potato: 100 g
    peas: 40 g
    rice: 45 g
    lemon: 0.25
    turmeric: 0.25 tsp
    cumin: 0.5 tsp
    rapeseed-oil: 2 tsp
  steps:
    - Boil the rice with the finely diced potato for 11 minutes, add the peas for 2 more, and drain.
    - Fry the spices in the oil, toss everything through and sharpen with lemon.

- id: soft-moong-dal-khichdi
  title: Soft moong dal khichdi
  cuisine: indian
  course: main
  tags: [gentle, standard, full]
  minutes: 30
  art: bowl-golden
  ingredients:
    moong-dal: 70 g
    carrot: 1
    rice: 15 g
    ginger: 1 tsp
    yeast: 1 tbsp
    turmeric: 0.25 tsp
    rapeseed-oil: 0.5 tsp
    water: 500 ml
  steps:
    - Rinse the dal and rice until the water runs clear.
    - Warm the ginger and turmeric in the oil, then add the dal, rice, grated carrot and water.
    - Simmer for 25 minutes, until as soft as porridge, and season with the yeast and salt.

- id: red-lentil-and-spinach-dal
  title: Red lentil and spinach dal
  cuisine: indian
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-golden
  ingredients:
    spinach: 80 g
    red-lentils: 80 g
    ginger: 1 tsp
    cumin: 0.5 tsp
    turmeric: 0.25 tsp
    rapeseed-oil: 0.5 tsp
    water: 400 ml
  steps:
    - Simmer the lentils with the turmeric in the water for 18 minutes, then whisk smooth.
    - Fold in the chopped spinach.
    - Sizzle the cumin and ginger in the oil for a few seconds and stir them through.

- id: chicken-tikka-with-cucumber-salad
  title: Chicken tikka with cucumber salad
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 30
  art: plate-chicken
  ingredients:
    chicken: 160 g
    cucumber: 100 g
    yogurt: 4 tbsp
    brown-rice: 50 g
    red-onion: 0.25
    garam-masala: 2 tsp
    paprika: 0.5 tsp
    lemon: 0.25
  steps:
    - Coat chunks of chicken in the yogurt and spices, and put the rice on to boil.
    - Grill on high for 12 minutes, turning, until blackened at the edges and cooked through.
    - Dice the cucumber and onion, dress with lemon and serve alongside.

- id: chana-masala
  title: Chana masala
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 25
  art: bowl-red
  ingredients:
    chickpeas: 250 g
    tinned-tomatoes: 180 g
    spinach: 80 g
    onion: 0.5
    ginger: 2 tsp
    hemp: 1 tbsp
    garam-masala: 2 tsp
    rapeseed-oil: 0.5 tsp
  steps:
    - Cook the onion in the oil until deep gold, then add the ginger and spice.
    - Tip in the tomatoes and chickpeas and simmer for 15 minutes.
    - Wilt in the spinach and sprinkle with hemp.

- id: palak-paneer-with-lentils
  title: Palak paneer with lentils
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 25
  art: bowl-green
  ingredients:
    spinach: 160 g
    paneer: 60 g
    green-lentils: 130 g
    yogurt: 100 g
    garlic: 1 clove
    ginger: 1 tsp
    garam-masala: 1 tsp
  steps:
    - Pour boiling water over the spinach, then blend it with the garlic and ginger.
    - Brown cubes of paneer in a dry pan, add the spice, the purée and the lentils, and simmer for 6 minutes.
    - Stir in the yogurt off the heat.

- id: lamb-and-pea-curry
  title: Lamb and pea curry
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 25
  art: curry-rice
  ingredients:
    lamb: 140 g
    peas: 90 g
    rice: 45 g
    tinned-tomatoes: 120 g
    onion: 0.5
    curry-powder: 2 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Slice the lamb thinly and brown it with the onion in the oil.
    - Add the curry powder, tomatoes and a splash of water, and simmer for 15 minutes while the rice boils.
    - Add the peas for the last 3 minutes.

- id: keralan-prawn-curry
  title: Keralan prawn curry
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 20
  art: curry-rice
  ingredients:
    prawns: 160 g
    coconut-milk: 50 ml
    green-beans: 100 g
    rice: 45 g
    tomato: 1
    ginger: 2 tsp
    turmeric: 0.5 tsp
    chilli: 0.5
  steps:
    - Boil the rice while you top and halve the beans.
    - Simmer the coconut milk with an equal amount of water, the ginger, chilli, turmeric, chopped tomato and beans for 7 minutes.
    - Slip in the prawns and cook for 3 minutes, until pink.

- id: mild-yogurt-chicken-with-rice
  title: Mild yogurt chicken with rice
  cuisine: indian
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: curry-rice
  ingredients:
    chicken: 120 g
    courgette: 0.5
    rice: 35 g
    yogurt: 70 g
    ginger: 1 tsp
    turmeric: 0.25 tsp
    cornflour: 1 tsp
  steps:
    - Boil the rice. Simmer small pieces of chicken and courgette with the ginger, turmeric and a cup of water for 12 minutes.
    - Mix the cornflour into the yogurt so that it will not split.
    - Stir it in and warm gently until the sauce coats the spoon.

- id: tandoori-tofu-and-cauliflower
  title: Tandoori tofu and cauliflower
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 30
  art: plate-tofu
  ingredients:
    tofu: 180 g
    lemon: 0.25
    cauliflower: 180 g
    chickpeas: 60 g
    soya-yogurt: 3 tbsp
    garam-masala: 2 tsp
    paprika: 1 tsp
  steps:
    - Mix the yogurt with the spices and a good pinch of salt.
    - Turn the torn tofu, florets and chickpeas in it.
    - Roast at 220°C for 22 minutes and finish with lemon.

- id: soya-keema-with-chapati
  title: Soya keema with chapati
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 25
  art: bowl-brown
  ingredients:
    peas: 90 g
    chapati: 1
    soya-mince: 55 g
    tomato: 1
    onion: 0.5
    curry-powder: 2 tsp
    rapeseed-oil: 1 tsp
    water: 200 ml
  steps:
    - Fry the onion in the oil with the curry powder.
    - Add the soya mince, chopped tomato and water and simmer for 12 minutes.
    - Add the peas, cook until almost dry and scoop up with the chapati.

- id: rajma-with-quinoa
  title: Rajma with quinoa
  cuisine: indian
  course: main
  tags: [standard, full]
  minutes: 25
  art: bowl-red
  ingredients:
    kidney-beans: 240 g
    tinned-tomatoes: 150 g
    quinoa: 30 g
    ginger: 2 tsp
    yeast: 2 tbsp
    garam-masala: 1 tsp
    cumin: 0.5 tsp
  steps:
    - Boil the quinoa for 14 minutes.
    - Toast the spices and ginger, add the tomatoes and cook until they darken.
    - Add the beans, yeast and a cup of water, and simmer until thick.

- id: mild-squash-and-coconut-rice
  title: Mild squash and coconut rice
  cuisine: indian
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: curry-rice
  ingredients:
    butternut: 150 g
    coconut-milk: 2 tbsp
    rice: 55 g
    ginger: 1 tsp
    turmeric: 0.25 tsp
    water: 150 ml
  steps:
    - Boil the rice for 2 minutes longer than the packet says, so that it is very soft.
    - Simmer the diced squash with the ginger and turmeric in the water for 14 minutes, until it starts to fall apart.
    - Stir in the coconut milk, season and spoon over the rice.

- id: crunchy-masala-chickpeas
  title: Crunchy masala chickpeas
  cuisine: indian
  course: snack
  tags: [standard, full]
  minutes: 30
  art: dip
  ingredients:
    chickpeas: 110 g
    garam-masala: 1 tsp
    yeast: 1 tbsp
    rapeseed-oil: 0.5 tsp
  steps:
    - Rub the chickpeas very dry, toss in the oil and roast at 200°C for 25 minutes.
    - Shake them with the spice, yeast and salt while still hot.

- id: salted-mint-lassi
  title: Salted mint lassi
  cuisine: indian
  course: snack
  tags: [gentle, standard, full]
  minutes: 4
  art: glass-white
  ingredients:
    mint: 1 tbsp
    yogurt: 170 g
    cumin: 0.25 tsp
    water: 120 ml
  steps:
    - Blend the yogurt, mint and very cold water until frothy.
    - Season with the cumin and a pinch of salt.

- id: a-mug-of-ginger-dal
  title: A mug of ginger dal
  cuisine: indian
  course: snack
  tags: [gentle, standard, full]
  minutes: 15
  art: bowl-golden
  ingredients:
    ginger: 1 tsp
    red-lentils: 40 g
    yeast: 1 tbsp
    turmeric: 0.25 tsp
    water: 300 ml
  steps:
    - Simmer the lentils, ginger and turmeric in the water for 13 minutes.
    - Blend with the yeast and a little salt until thin enough to sip.
