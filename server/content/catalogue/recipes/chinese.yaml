- id: chicken-and-ginger-congee
  title: Chicken and ginger congee
  cuisine: chinese
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 35
  art: bowl-cream
  ingredients:
    chicken: 110 g
    ginger: 2 tsp
    rice: 40 g
    spring-onion: 1
    water: 500 ml
  steps:
    - Simmer the rice and ginger in the water for 25 minutes, stirring now and then, until the grains burst.
    - Stir in the finely sliced chicken and cook for 6 minutes, until white throughout.
    - Season with salt and top with the spring onion.

- id: tomato-and-egg-stir-fry
  title: Tomato and egg stir-fry
  cuisine: chinese
  course: breakfast
  tags: [standard, full]
  minutes: 10
  art: plate-scramble
  ingredients:
    egg: 2
    tomato: 2
    egg-whites: 120 ml
    edamame: 50 g
    spring-onion: 1
    rapeseed-oil: 1 tsp
  steps:
    - Scramble the eggs and whites in half the oil until barely set, and lift them out.
    - Fry wedges of tomato and the edamame in the rest until saucy.
    - Return the eggs, add the spring onion and fold once.

- id: savoury-soya-milk-with-silken-tofu
  title: Savoury soya milk with silken tofu
  cuisine: chinese
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 10
  art: bowl-cream
  ingredients:
    silken-tofu: 180 g
    soya-milk: 250 ml
    rice-cakes: 2
    tamari: 1 tsp
    rice-vinegar: 1 tsp
    spring-onion: 1
  steps:
    - Put the vinegar, tamari and spoonfuls of tofu in a deep bowl.
    - Bring the soya milk just to the boil, pour it in and leave for 3 minutes to set softly.
    - Top with spring onion and broken rice cakes.

- id: ginger-chicken-soup
  title: Ginger chicken soup
  cuisine: chinese
  course: main
  tags: [gentle, standard]
  minutes: 20
  art: pot-of-food
  ingredients:
    chicken: 130 g
    ginger: 2 tsp
    pak-choi: 100 g
    rice-noodles: 35 g
    carrot: 1
    water: 450 ml
  steps:
    - Simmer the ginger and thin coins of carrot in the salted water for 5 minutes.
    - Add slices of chicken and poach for 7 minutes, until cooked through.
    - Add the noodles and pak choi and cook for 3 more.

- id: steamed-fish-with-ginger
  title: Steamed fish with ginger
  cuisine: chinese
  course: main
  tags: [gentle, standard]
  minutes: 18
  art: plate-fish
  ingredients:
    cod: 170 g
    ginger: 2 tsp
    pak-choi: 120 g
    rice: 40 g
    tamari: 2 tsp
    sesame-oil: 0.5 tsp
  steps:
    - Put the rice on to boil.
    - Cover the cod with shreds of ginger and steam it on a plate with the pak choi for 8 minutes.
    - Spoon the tamari and sesame oil over, and pour the juices on the rice.

- id: beef-and-broccoli
  title: Beef and broccoli
  cuisine: chinese
  course: main
  tags: [standard, full]
  minutes: 25
  art: stir-fry
  ingredients:
    steak: 140 g
    broccoli: 160 g
    brown-rice: 50 g
    oyster-sauce: 1 tbsp
    garlic: 1 clove
    cornflour: 1 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Boil the rice. Slice the steak across the grain and toss it in the cornflour.
    - Sear it in the oil for 2 minutes and set aside.
    - Steam-fry the broccoli and garlic with a splash of water, then return the beef with the oyster sauce.

- id: kung-pao-chicken
  title: Kung pao chicken
  cuisine: chinese
  course: main
  tags: [standard, full]
  minutes: 20
  art: stir-fry
  ingredients:
    chicken: 150 g
    peanuts: 15 g
    red-pepper: 1
    rice: 45 g
    soy-sauce: 1 tbsp
    rice-vinegar: 2 tsp
    chilli-flakes: 0.5 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Boil the rice. Toast the peanuts and chilli in the oil for a minute.
    - Add the diced chicken and pepper and stir-fry for 7 minutes, until cooked through.
    - Splash in the soy sauce and vinegar and toss until glossy.

- id: mushroom-mapo-tofu
  title: Mushroom mapo tofu
  cuisine: chinese
  course: main
  tags: [standard, full]
  minutes: 20
  art: bowl-red
  ingredients:
    mushrooms: 120 g
    chilli: 0.5
    silken-tofu: 300 g
    soya-mince: 20 g
    rice: 40 g
    miso: 2 tsp
    garlic: 1 clove
    rapeseed-oil: 1 tsp
    water: 180 ml
  steps:
    - Boil the rice. Fry the minced mushrooms, garlic and chilli in the oil until dark.
    - Add the miso, soya mince and water and simmer for 5 minutes.
    - Slide in cubes of tofu and heat for 4 minutes without stirring.

- id: prawn-and-egg-fried-rice
  title: Prawn and egg fried rice
  cuisine: chinese
  course: main
  tags: [standard, full]
  minutes: 20
  art: stir-fry
  ingredients:
    prawns: 120 g
    peas: 80 g
    egg: 1
    rice: 50 g
    spring-onion: 2
    tamari: 2 tsp
    rapeseed-oil: 1 tsp
  steps:
    - Boil the rice for 10 minutes, rinse it cold and drain well.
    - Stir-fry the prawns and peas in the oil, push them aside and scramble the egg.
    - Add the rice, spring onions and tamari and toss until steaming hot.

- id: seitan-chow-mein
  title: Seitan chow mein
  cuisine: chinese
  course: main
  tags: [standard, full]
  minutes: 15
  art: stir-fry
  ingredients:
    seitan: 140 g
    cabbage: 100 g
    carrot: 1
    noodles: 50 g
    beansprouts: 60 g
    soy-sauce: 1 tbsp
    sesame-oil: 1 tsp
  steps:
    - Boil the noodles a minute short of the packet time.
    - Brown strips of seitan in the oil, then add the shredded vegetables and beansprouts and fry until hot through.
    - Toss in the noodles and soy sauce and let them catch a little.

- id: sweetcorn-and-egg-drop-soup
  title: Sweetcorn and egg drop soup
  cuisine: chinese
  course: main
  tags: [gentle, standard]
  minutes: 12
  art: bowl-golden
  ingredients:
    egg-whites: 160 ml
    sweetcorn: 120 g
    silken-tofu: 100 g
    ginger: 1 tsp
    cornflour: 2 tsp
    vegetable-stock: 350 ml
  steps:
    - Simmer the corn and ginger in the stock for 4 minutes and crush lightly.
    - Thicken with the slaked cornflour and add the diced tofu.
    - Pour in the egg whites in a thin stream and stir once they set.

- id: sticky-pork-with-green-beans
  title: Sticky pork with green beans
  cuisine: chinese
  course: main
  tags: [standard, full]
  minutes: 25
  art: stir-fry
  ingredients:
    pork: 150 g
    green-beans: 150 g
    brown-rice: 50 g
    honey: 1 tsp
    soy-sauce: 1 tbsp
    garlic: 1 clove
    rapeseed-oil: 1 tsp
  steps:
    - Boil the rice. Blister the beans in the oil for 5 minutes.
    - Add slivers of pork and the garlic and fry until cooked through.
    - Pour in the honey and soy sauce and reduce to a glaze.

- id: mung-bean-and-squash-congee
  title: Mung bean and squash congee
  cuisine: chinese
  course: main
  tags: [gentle, standard, full]
  minutes: 30
  art: bowl-golden
  ingredients:
    ginger: 2 tsp
    butternut: 120 g
    moong-dal: 60 g
    pea-protein: 12 g
    rice: 10 g
    water: 550 ml
  steps:
    - Simmer the rinsed dal and rice with the ginger in the water for 12 minutes.
    - Add the diced squash and cook for 15 more, until it melts.
    - Mix the protein powder with a little cold water, stir it in and season with salt.

- id: silky-steamed-egg
  title: Silky steamed egg
  cuisine: chinese
  course: snack
  tags: [gentle, standard]
  minutes: 15
  art: custard
  ingredients:
    egg: 2
    water: 150 ml
    tamari: 1 tsp
    chives: 2 tsp
  steps:
    - Beat the eggs with the warm water and strain into a bowl.
    - Cover and steam gently for 11 minutes, until set with a slight wobble.
    - Dress with the tamari and chives.

- id: smashed-cucumber-and-tofu
  title: Smashed cucumber and tofu
  cuisine: chinese
  course: snack
  tags: [standard, full]
  minutes: 6
  art: green-salad
  ingredients:
    cucumber: 150 g
    tofu: 90 g
    rice-vinegar: 2 tsp
    tamari: 1 tsp
    chilli-flakes: 0.25 tsp
  steps:
    - Bash the cucumber with a rolling pin and tear it into chunks.
    - Toss with the cubed tofu, vinegar, tamari and chilli.
