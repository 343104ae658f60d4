- id: greek-yogurt-with-berries
  title: Greek yogurt with berries
  cuisine: american
  course: breakfast
  tags: [gentle, standard]
  minutes: 5
  art: yogurt
  ingredients:
    yogurt: 200 g
    blueberries: 80 g
    chia: 1 tsp
    honey: 1 tsp
  steps:
    - Crush a third of the blueberries with a fork and ripple them through the yogurt.
    - Top with the remaining berries, the chia and a thread of honey.

- id: cottage-cheese-pancakes
  title: Cottage cheese pancakes
  cuisine: american
  course: breakfast
  tags: [standard, full]
  minutes: 15
  art: pancakes
  ingredients:
    cottage-cheese: 120 g
    egg: 2
    strawberries: 100 g
    oats: 40 g
    baking-powder: 0.5 tsp
    rapeseed-oil: 0.5 tsp
  steps:
    - Blend the cottage cheese, eggs, oats and baking powder, then rest the batter for 3 minutes.
    - Wipe a non-stick pan with the oil and cook small pancakes over a medium heat, 2 minutes a side.
    - Stack them up with the sliced strawberries.

- id: turkey-and-egg-breakfast-muffin
  title: Turkey and egg breakfast muffin
  cuisine: american
  course: breakfast
  tags: [standard, full]
  minutes: 12
  art: hamburger
  ingredients:
    turkey-slices: 2 slice
    egg: 1
    muffin: 1
    spinach: 30 g
    cheddar: 15 g
    rapeseed-oil: 0.5 tsp
  steps:
    - Split and toast the muffin.
    - Fry the egg in the oil with a lid on until set, and warm the turkey and spinach beside it.
    - Layer everything in the muffin with the cheese against the egg, so that it melts.

- id: blueberry-and-hemp-smoothie
  title: Blueberry and hemp smoothie
  cuisine: american
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 5
  art: glass-pink
  ingredients:
    blueberries: 100 g
    banana: 0.5
    pea-protein: 30 g
    hemp: 1 tbsp
    water: 250 ml
  steps:
    - Blend the water, hemp and protein powder first, until no grit is left.
    - Add the fruit and blend again. Drink it slowly and well chilled.

- id: sweet-potato-and-black-bean-hash
  title: Sweet potato and black bean hash
  cuisine: american
  course: breakfast
  tags: [standard, full]
  minutes: 20
  art: grain-bowl
  ingredients:
    sweet-potato: 120 g
    black-beans: 150 g
    red-pepper: 0.5
    pumpkin-seeds: 1 tbsp
    yeast: 2 tbsp
    paprika: 0.5 tsp
    olive-oil: 1 tsp
  steps:
    - Dice the sweet potato small and microwave it, covered, for 4 minutes.
    - Fry it in the oil with the chopped pepper until the edges brown.
    - Add the beans and paprika, heat through, and finish with the yeast and seeds.

- id: egg-white-and-spinach-omelette
  title: Egg white and spinach omelette
  cuisine: american
  course: breakfast
  tags: [gentle, standard]
  minutes: 10
  art: plate-omelette
  ingredients:
    egg-whites: 200 ml
    spinach: 50 g
    cottage-cheese: 50 g
    potato: 100 g
    olive-oil: 0.5 tsp
  steps:
    - Prick the potato, microwave it for 4 minutes and slice it.
    - Wilt the spinach in the oil, pour in the egg whites and cook gently until just set.
    - Spoon the cottage cheese down the middle, fold, and serve with the potato.

- id: peanut-butter-overnight-oats
  title: Peanut butter overnight oats
  cuisine: american
  course: breakfast
  tags: [standard, full]
  minutes: 5
  art: porridge
  ingredients:
    peanut-butter: 1 tbsp
    banana: 0.5
    oats: 40 g
    soya-milk: 200 ml
    soya-protein: 15 g
  steps:
    - The night before, shake the oats, soya milk and protein powder in a jar and chill it.
    - In the morning, swirl in the peanut butter and slice the banana over the top.

- id: apple-pie-quinoa
  title: Apple pie quinoa
  cuisine: american
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 15
  art: porridge
  ingredients:
    apple: 0.5
    quinoa: 40 g
    pea-protein: 25 g
    cinnamon: 0.5 tsp
    maple-syrup: 1 tsp
    water: 250 ml
  steps:
    - Rinse the quinoa and simmer it in the water with the grated apple and cinnamon for 14 minutes.
    - Take it off the heat and beat in the protein powder, loosening with more water until creamy.
    - Sweeten with the maple syrup.

- id: warm-banana-rice-cereal
  title: Warm banana rice cereal
  cuisine: american
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 8
  art: porridge
  ingredients:
    banana: 1
    rice-cakes: 3
    maple-syrup: 2 tsp
    cinnamon: 0.25 tsp
    coconut-milk: 2 tbsp
    water: 180 ml
  steps:
    - Crumble the rice cakes into the water and coconut milk and simmer for 3 minutes, until soft.
    - Mash in half the banana with the cinnamon, and top with the rest and the syrup.

- id: chicken-noodle-soup
  title: Chicken noodle soup
  cuisine: american
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: bowl-golden
  ingredients:
    chicken: 120 g
    carrot: 1
    orzo: 30 g
    celery: 1 stick
    chicken-stock: 400 ml
    dill: 1 tbsp
  steps:
    - Simmer the diced carrot and celery in the stock for 5 minutes.
    - Lower in the chicken and poach for 14 minutes, until white throughout, adding the orzo half way.
    - Shred the chicken back into the pot and stir in the dill.

- id: turkey-and-bean-chilli
  title: Turkey and bean chilli
  cuisine: american
  course: main
  tags: [standard, full]
  minutes: 30
  art: bowl-red
  ingredients:
    turkey-mince: 130 g
    kidney-beans: 120 g
    tinned-tomatoes: 200 g
    red-pepper: 0.5
    onion: 0.5
    cumin: 1 tsp
    chilli-flakes: 0.25 tsp
    olive-oil: 2 tsp
  steps:
    - Soften the chopped onion and pepper in the oil, then brown the turkey with the spices.
    - Add the tomatoes and beans and simmer for 20 minutes.
    - Crush a few beans against the pan to thicken it, and season.

- id: cobb-salad-with-yogurt-ranch
  title: Cobb salad with yogurt ranch
  cuisine: american
  course: main
  tags: [standard, full]
  minutes: 20
  art: green-salad
  ingredients:
    cooked-chicken: 90 g
    avocado: 0.5
    egg: 1
    bacon: 1 slice
    lettuce: 100 g
    cherry-tomatoes: 80 g
    yogurt: 3 tbsp
    chives: 1 tbsp
  steps:
    - Boil the egg for 8 minutes and grill the bacon until crisp.
    - Thin the yogurt with a spoonful of water and add the snipped chives.
    - Chop everything, lay it in stripes over the lettuce and spoon on the dressing.

- id: burger-bowl-with-potato-wedges
  title: Burger bowl with potato wedges
  cuisine: american
  course: main
  tags: [standard, full]
  minutes: 30
  art: plate-meatballs
  ingredients:
    beef-mince: 140 g
    potato: 200 g
    lettuce: 60 g
    tomato: 1
    mustard: 1 tsp
    mayonnaise: 1 tbsp
    olive-oil: 1 tsp
  steps:
    - Toss wedges of potato in the oil and roast at 220°C for 25 minutes.
    - Shape the beef into small patties and sear for 4 minutes a side, until cooked through.
    - Serve over the shredded lettuce and tomato, with the mustard stirred into the mayonnaise.

- id: maple-mustard-salmon-tray-bake
  title: Maple mustard salmon tray bake
  cuisine: american
  course: main
  tags: [standard, full]
  minutes: 30
  art: plate-salmon
  ingredients:
    salmon: 140 g
    sweet-potato: 160 g
    green-beans: 120 g
    mustard: 2 tsp
    maple-syrup: 1 tsp
    olive-oil: 1 tsp
  steps:
    - Roast cubes of sweet potato in the oil at 200°C for 15 minutes.
    - Add the beans and the salmon, brushed with the mustard and syrup.
    - Roast for 12 minutes more, until the fish flakes.

- id: smoky-tempeh-with-slaw
  title: Smoky tempeh with slaw
  cuisine: american
  course: main
  tags: [standard, full]
  minutes: 25
  art: plate-tofu
  ingredients:
    tempeh: 140 g
    cabbage: 100 g
    sweetcorn: 80 g
    carrot: 1
    tomato-puree: 1 tbsp
    paprika: 1 tsp
    maple-syrup: 1 tsp
    rice-vinegar: 1 tbsp
  steps:
    - Shred the cabbage and carrot and scrunch them with the vinegar and a pinch of salt.
    - Simmer slices of tempeh in a little water for 5 minutes, then let the pan dry and brown them.
    - Glaze with the purée, paprika and syrup. Serve with the slaw and the warmed corn.

- id: sweetcorn-and-butter-bean-chowder
  title: Sweetcorn and butter bean chowder
  cuisine: american
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-cream
  ingredients:
    sweetcorn: 80 g
    butter-beans: 180 g
    leek: 0.5
    yeast: 3 tbsp
    thyme: 0.5 tsp
    water: 300 ml
  steps:
    - Simmer the sliced leek and thyme in the salted water for 8 minutes.
    - Add the beans and corn and cook for 8 more.
    - Blend half with the yeast and stir it back in.

- id: turkey-meatballs-with-squash-mash
  title: Turkey meatballs with squash mash
  cuisine: american
  course: main
  tags: [gentle, standard]
  minutes: 25
  art: plate-meatballs
  ingredients:
    turkey-mince: 130 g
    butternut: 220 g
    peas: 60 g
    thyme: 0.5 tsp
    olive-oil: 1 tsp
  steps:
    - Steam the cubed squash for 15 minutes, adding the peas for the last 3.
    - Season the turkey with thyme, roll it into small balls and cook them, covered, with a splash of water for 12 minutes, until no pink remains.
    - Mash the squash with the oil and serve with the meatballs and peas.

- id: lentil-sloppy-joe-potato
  title: Lentil sloppy joe potato
  cuisine: american
  course: main
  tags: [standard, full]
  minutes: 25
  art: jacket-potato
  ingredients:
    green-lentils: 220 g
    potato: 180 g
    tinned-tomatoes: 150 g
    red-pepper: 0.5
    yeast: 2 tbsp
    paprika: 1 tsp
    olive-oil: 1 tsp
  steps:
    - Prick the potato and microwave it for 8 minutes, turning once.
    - Fry the diced pepper in the oil, add the lentils, tomatoes and paprika, and reduce until sticky.
    - Stir in the yeast and pile into the split potato.

- id: cottage-cheese-and-peaches
  title: Cottage cheese and peaches
  cuisine: american
  course: snack
  tags: [gentle, standard, full]
  minutes: 3
  art: yogurt
  ingredients:
    peaches: 100 g
    cottage-cheese: 150 g
    cinnamon: 0.25 tsp
  steps:
    - Drain and chop the peaches.
    - Fold them into the cottage cheese and dust with cinnamon.

- id: turkey-and-cucumber-roll-ups
  title: Turkey and cucumber roll-ups
  cuisine: american
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: burrito
  ingredients:
    turkey-slices: 3 slice
    cucumber: 80 g
    avocado: 0.25
  steps:
    - Mash the avocado and spread it thinly over the turkey.
    - Roll each slice around a few batons of cucumber.

- id: apple-with-peanut-yogurt-dip
  title: Apple with peanut yogurt dip
  cuisine: american
  course: snack
  tags: [standard, full]
  minutes: 4
  art: white-dip
  ingredients:
    apple: 1
    peanut-butter: 2 tsp
    yogurt: 120 g
  steps:
    - Whip the peanut butter into the yogurt.
    - Cut the apple into wedges for dipping.

- id: chocolate-date-bites
  title: Chocolate date bites
  cuisine: american
  course: snack
  tags: [standard, full]
  minutes: 10
  art: plate-bites
  ingredients:
    cocoa: 2 tsp
    dates: 25 g
    pea-protein: 20 g
    pumpkin-seeds: 1 tbsp
  steps:
    - Soak the dates in a little boiling water for 5 minutes, then mash them.
    - Knead in the protein powder, cocoa and chopped seeds, with enough soaking water to bind.
    - Roll into balls and keep them in the fridge.

- id: soft-cinnamon-apple
  title: Soft cinnamon apple
  cuisine: american
  course: snack
  tags: [gentle, standard, full]
  minutes: 10
  art: dip
  ingredients:
    apple: 1
    maple-syrup: 2 tsp
    cinnamon: 0.5 tsp
    rice-cakes: 1
  steps:
    - Peel and slice the apple and microwave it, covered, with the syrup and cinnamon for 3 minutes.
    - Let it cool until just warm, and crumble the rice cake on top.
