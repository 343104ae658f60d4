- id: soft-eggs-on-toast
  title: Soft eggs on toast
  cuisine: british
  course: breakfast
  tags: [gentle, standard]
  minutes: 8
  art: toast-egg
  ingredients:
    egg: 2
    bread: 1 slice
    chives: 1 tbsp
  steps:
    - Lower the eggs into simmering water and cook for 7 minutes.
    - Toast the bread, then peel the eggs and crush them over it with the chives and a little salt.

- id: creamy-pear-porridge
  title: Creamy pear porridge
  cuisine: british
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 8
  art: porridge
  ingredients:
    pear: 0.5
    oats: 35 g
    milk: 200 ml
    yogurt: 100 g
    cinnamon: 0.25 tsp
  steps:
    - Grate the pear into a pan with the oats and milk.
    - Stir over a low heat for 5 minutes, until thick.
    - Cool for a minute, then fold in the yogurt and cinnamon.

- id: smoked-salmon-scramble
  title: Smoked salmon scramble
  cuisine: british
  course: breakfast
  tags: [standard, full]
  minutes: 10
  art: plate-scramble
  ingredients:
    smoked-salmon: 60 g
    egg: 2
    bread: 1 slice
    spinach: 40 g
    olive-oil: 0.5 tsp
  steps:
    - Wilt the spinach in the oil while the bread toasts.
    - Add the beaten eggs and push them slowly around the pan until softly set.
    - Fold in ribbons of salmon off the heat.

- id: grilled-full-english
  title: Grilled full English
  cuisine: british
  course: breakfast
  tags: [standard, full]
  minutes: 18
  art: cooking
  ingredients:
    bacon: 3 slice
    egg: 2
    mushrooms: 100 g
    tomato: 1
    cannellini: 80 g
    tomato-puree: 1 tbsp
  steps:
    - Grill the bacon, mushrooms and halved tomato for 10 minutes, turning once.
    - Warm the beans with the purée and a splash of water.
    - Poach the eggs for 4 minutes and bring it all together on a hot plate.

- id: home-made-beans-on-toast
  title: Home-made beans on toast
  cuisine: british
  course: breakfast
  tags: [standard, full]
  minutes: 12
  art: toast-beans
  ingredients:
    cannellini: 180 g
    bread: 1 slice
    tinned-tomatoes: 120 g
    yeast: 2 tbsp
    paprika: 0.5 tsp
    maple-syrup: 0.5 tsp
  steps:
    - Bubble the tomatoes with the paprika and syrup for 5 minutes.
    - Add the beans and yeast and simmer until the sauce clings.
    - Spoon over hot toast.

- id: mild-kedgeree
  title: Mild kedgeree
  cuisine: british
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 20
  art: grain-bowl
  ingredients:
    smoked-haddock: 90 g
    peas: 50 g
    rice: 40 g
    turmeric: 0.25 tsp
    parsley: 2 tbsp
    olive-oil: 0.5 tsp
  steps:
    - Boil the rice with the turmeric for 12 minutes, adding the peas for the last 3.
    - Meanwhile, poach the haddock in barely simmering water for 6 minutes.
    - Drain both, and flake the fish through the rice with the oil and parsley.

- id: poached-cod-with-parsley-sauce
  title: Poached cod with parsley sauce
  cuisine: british
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: plate-fish
  ingredients:
    cod: 150 g
    potato: 150 g
    peas: 60 g
    milk: 150 ml
    cornflour: 2 tsp
    parsley: 3 tbsp
  steps:
    - Boil the potato for 15 minutes, adding the peas near the end.
    - Poach the cod in the milk for 7 minutes and lift it out.
    - Thicken the milk with the slaked cornflour, add the parsley and pour over the fish and crushed vegetables.

- id: cottage-pie-with-sweet-potato
  title: Cottage pie with sweet potato
  cuisine: british
  course: main
  tags: [standard, full]
  minutes: 45
  art: pie
  ingredients:
    beef-mince: 140 g
    sweet-potato: 200 g
    carrot: 1
    peas: 60 g
    onion: 0.5
    tomato-puree: 1 tbsp
    thyme: 0.5 tsp
    water: 120 ml
  steps:
    - Boil and mash the sweet potato.
    - Brown the beef with the diced onion and carrot, then simmer with the purée, thyme, peas and water for 12 minutes.
    - Top with the mash in a small dish and bake at 200°C for 20 minutes.

- id: lentil-and-mushroom-shepherds-pie
  title: Lentil and mushroom shepherd's pie
  cuisine: british
  course: main
  tags: [standard, full]
  minutes: 40
  art: pie
  ingredients:
    green-lentils: 200 g
    mushrooms: 120 g
    carrot: 1
    butter-beans: 120 g
    yeast: 2 tbsp
    thyme: 1 tsp
    olive-oil: 1 tsp
    water: 120 ml
  steps:
    - Brown the chopped mushrooms and carrot well in the oil.
    - Add the lentils, thyme and water and simmer for 10 minutes.
    - Mash the butter beans with the yeast, fork them over the top and bake at 200°C for 18 minutes.

- id: pea-mint-and-white-bean-soup
  title: Pea, mint and white bean soup
  cuisine: british
  course: main
  tags: [gentle, standard, full]
  minutes: 15
  art: bowl-green
  ingredients:
    peas: 170 g
    mint: 2 tbsp
    cannellini: 120 g
    hemp: 1 tbsp
    water: 350 ml
  steps:
    - Bring the water to the boil with a good pinch of salt, and simmer the beans and peas for 5 minutes.
    - Add the mint and hemp and blend until velvety. It is as good cold as hot.

- id: chicken-leek-and-potato-stew
  title: Chicken, leek and potato stew
  cuisine: british
  course: main
  tags: [gentle, standard]
  minutes: 30
  art: bowl-cream
  ingredients:
    chicken: 130 g
    potato: 150 g
    leek: 1
    chicken-stock: 300 ml
    thyme: 0.5 tsp
    olive-oil: 0.5 tsp
  steps:
    - Sweat the sliced leek in the oil, covered, without letting it colour.
    - Add the diced potato, stock and thyme and simmer for 10 minutes.
    - Add bite-size pieces of chicken and cook gently for 10 more, until the potato thickens the broth.

- id: tuna-and-sweetcorn-jacket-potato
  title: Tuna and sweetcorn jacket potato
  cuisine: british
  course: main
  tags: [standard, full]
  minutes: 15
  art: jacket-potato
  ingredients:
    tuna: 110 g
    sweetcorn: 60 g
    potato: 220 g
    yogurt: 3 tbsp
    spring-onion: 1
    lettuce: 50 g
  steps:
    - Microwave the pricked potato for 9 minutes, then crisp it under the grill.
    - Mix the tuna, cooked corn, yogurt and sliced spring onion.
    - Split the potato, fill it generously and serve with the lettuce.

- id: pork-with-apple-and-cabbage
  title: Pork with apple and cabbage
  cuisine: british
  course: main
  tags: [standard, full]
  minutes: 25
  art: plate-steak
  ingredients:
    pork: 150 g
    apple: 0.5
    cabbage: 140 g
    butter-beans: 120 g
    mustard: 1 tsp
    olive-oil: 2 tsp
  steps:
    - Cut the pork into medallions and fry in half the oil for 4 minutes a side, until cooked through. Set aside.
    - Fry the sliced apple and cabbage in the rest, then cover and steam with a splash of water.
    - Stir in the beans and mustard, and return the pork with its juices.

- id: golden-split-pea-soup
  title: Golden split pea soup
  cuisine: british
  course: main
  tags: [gentle, standard, full]
  minutes: 50
  art: bowl-golden
  ingredients:
    split-peas: 75 g
    carrot: 1
    yeast: 2 tbsp
    thyme: 0.5 tsp
    olive-oil: 0.5 tsp
    water: 600 ml
  steps:
    - Rinse the split peas, boil them hard in the water for 10 minutes and skim.
    - Add the chopped carrot and thyme and simmer for 35 minutes, until collapsing.
    - Beat in the yeast and oil and season well.

- id: coronation-chicken-salad
  title: Coronation chicken salad
  cuisine: british
  course: main
  tags: [standard, full]
  minutes: 10
  art: green-salad
  ingredients:
    cooked-chicken: 120 g
    apricots: 25 g
    chickpeas: 80 g
    lettuce: 100 g
    yogurt: 4 tbsp
    almonds: 1 tbsp
    curry-powder: 1 tsp
  steps:
    - Toast the curry powder in a dry pan for 30 seconds and stir it into the yogurt.
    - Fold in the torn chicken, chickpeas and chopped apricots.
    - Heap onto the lettuce and scatter with almonds.

- id: carrot-and-potato-soup
  title: Carrot and potato soup
  cuisine: british
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-golden
  ingredients:
    carrot: 2
    potato: 250 g
    ginger: 1 tsp
    olive-oil: 2 tsp
    water: 400 ml
  steps:
    - Soften the sliced carrots and ginger in the oil for 5 minutes.
    - Add the peeled, diced potato and the water, and simmer for 15 minutes.
    - Blend briefly, just until smooth, and season.

- id: baked-vanilla-custard
  title: Baked vanilla custard
  cuisine: british
  course: snack
  tags: [gentle, standard]
  minutes: 20
  art: custard
  ingredients:
    egg: 1
    milk: 160 ml
    honey: 1 tsp
    vanilla: 0.5 tsp
  steps:
    - Warm the milk and whisk it into the egg, honey and vanilla.
    - Pour into a ramekin, stand it in hot water and bake at 170°C for 18 minutes, until just set.

- id: ham-and-cottage-cheese-crispbreads
  title: Ham and cottage cheese crispbreads
  cuisine: british
  course: snack
  tags: [standard, full]
  minutes: 4
  art: toast-pink
  ingredients:
    ham: 2 slice
    cucumber: 40 g
    crispbread: 2
    cottage-cheese: 70 g
  steps:
    - Spread the crispbreads with cottage cheese.
    - Ruffle the ham on top and add thin slices of cucumber.

- id: raspberry-fool
  title: Raspberry fool
  cuisine: british
  course: snack
  tags: [gentle, standard, full]
  minutes: 4
  art: yogurt
  ingredients:
    raspberries: 80 g
    yogurt: 170 g
    honey: 1 tsp
  steps:
    - Mash the raspberries with the honey until they run.
    - Marble them through the yogurt in a glass.

- id: crushed-peas-on-rice-cakes
  title: Crushed peas on rice cakes
  cuisine: british
  course: snack
  tags: [gentle, standard, full]
  minutes: 6
  art: toast-green
  ingredients:
    peas: 110 g
    rice-cakes: 2
    hemp: 1 tbsp
    yeast: 1 tbsp
    mint: 2 tsp
  steps:
    - Boil the peas for 3 minutes and drain.
    - Crush them with the yeast and mint, pile onto the rice cakes and sprinkle with hemp.

- id: pear-with-walnuts
  title: Pear with walnuts
  cuisine: british
  course: snack
  tags: [standard, full]
  minutes: 3
  art: pear
  ingredients:
    pear: 1
    walnuts: 12 g
    honey: 0.5 tsp
  steps:
    - Core the pear and cut it into thin wedges.
    - Scatter with the broken walnuts and trickle on the honey.
