- id: whipped-ricotta-and-strawberry-toast
  title: Whipped ricotta and strawberry toast
  cuisine: italian
  course: breakfast
  tags: [gentle, standard]
  minutes: 6
  art: toast-white
  ingredients:
    strawberries: 100 g
    ricotta: 50 g
    yogurt: 100 g
    bread: 1 slice
    honey: 0.5 tsp
  steps:
    - Beat the ricotta and yogurt until light.
    - Spread thickly on the toast, and top with the sliced strawberries and honey.

- id: eggs-in-purgatory
  title: Eggs in purgatory
  cuisine: italian
  course: breakfast
  tags: [standard, full]
  minutes: 18
  art: shallow-pan-of-food
  ingredients:
    egg: 2
    tinned-tomatoes: 200 g
    cannellini: 100 g
    hard-cheese: 10 g
    chilli-flakes: 0.25 tsp
    basil: 1 tbsp
  steps:
    - Simmer the tomatoes, beans and chilli in a small pan for 6 minutes.
    - Make hollows, crack in the eggs and cover until the whites are firm.
    - Finish with the grated cheese and torn basil.

- id: breakfast-polenta-with-cherries
  title: Breakfast polenta with cherries
  cuisine: italian
  course: breakfast
  tags: [gentle, standard, full]
  minutes: 10
  art: porridge
  ingredients:
    cherries: 80 g
    polenta: 30 g
    soya-milk: 250 ml
    soya-protein: 15 g
    vanilla: 0.5 tsp
  steps:
    - Rain the polenta into the simmering soya milk and whisk for 4 minutes.
    - Off the heat, whisk in the protein powder and vanilla.
    - Heat the cherries until juicy and spoon them over.

- id: turkey-bolognese
  title: Turkey bolognese
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 30
  art: spaghetti
  ingredients:
    turkey-mince: 130 g
    tinned-tomatoes: 200 g
    pasta: 60 g
    carrot: 1
    onion: 0.5
    oregano: 1 tsp
    olive-oil: 2 tsp
  steps:
    - Cook the grated carrot and onion slowly in the oil for 6 minutes.
    - Brown the turkey, add the tomatoes and oregano and simmer for 18 minutes.
    - Boil the pasta and toss it in the sauce with a splash of its water.

- id: soya-mince-ragu
  title: Soya mince ragù
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 25
  art: spaghetti
  ingredients:
    mushrooms: 100 g
    tinned-tomatoes: 200 g
    soya-mince: 45 g
    pasta: 55 g
    garlic: 1 clove
    oregano: 1 tsp
    olive-oil: 1 tsp
  steps:
    - Cover the soya mince with boiling water for 5 minutes and drain.
    - Fry it hard in the oil with the chopped mushrooms and garlic, then add the tomatoes and oregano.
    - Simmer while the pasta boils, and fold the two together.

- id: pesto-chicken-with-white-beans
  title: Pesto chicken with white beans
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 18
  art: plate-chicken
  ingredients:
    chicken: 150 g
    cherry-tomatoes: 120 g
    cannellini: 130 g
    pesto: 1 tbsp
    rocket: 30 g
  steps:
    - Slice the chicken into thin cutlets and sear for 4 minutes a side, until cooked through.
    - Add the tomatoes and beans and cook until the tomatoes burst.
    - Take off the heat, stir in the pesto and top with rocket.

- id: stracciatella-soup-with-orzo
  title: Stracciatella soup with orzo
  cuisine: italian
  course: main
  tags: [gentle, standard]
  minutes: 15
  art: bowl-golden
  ingredients:
    egg-whites: 150 ml
    spinach: 50 g
    orzo: 35 g
    hard-cheese: 15 g
    vegetable-stock: 400 ml
  steps:
    - Boil the orzo in the stock for 8 minutes, then add the shredded spinach.
    - Beat the egg whites with the grated cheese.
    - Trickle them into the simmering soup, stirring slowly, and cook for a minute to make soft ribbons.

- id: pasta-e-fagioli
  title: Pasta e fagioli
  cuisine: italian
  course: main
  tags: [gentle, standard, full]
  minutes: 25
  art: bowl-red
  ingredients:
    cannellini: 170 g
    carrot: 1
    orzo: 20 g
    yeast: 2 tbsp
    tomato-puree: 1 tbsp
    thyme: 0.5 tsp
    water: 400 ml
  steps:
    - Simmer the diced carrot, purée, thyme and beans in the water for 10 minutes.
    - Mash about half the beans in the pan.
    - Add the orzo, cook for 9 minutes, stirring often, and season with the yeast.

- id: cod-parcels-with-courgette
  title: Cod parcels with courgette
  cuisine: italian
  course: main
  tags: [gentle, standard]
  minutes: 22
  art: plate-fish
  ingredients:
    cod: 170 g
    courgette: 0.5
    baby-potatoes: 160 g
    basil: 1 tbsp
    olive-oil: 1 tsp
  steps:
    - Heat the oven to 200°C and put the potatoes on to boil.
    - Wrap the cod in baking paper on a bed of courgette ribbons, with the oil and basil.
    - Bake for 14 minutes, and crush the potatoes into the juices.

- id: steak-tagliata-with-rocket
  title: Steak tagliata with rocket
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 18
  art: plate-steak
  ingredients:
    steak: 150 g
    rocket: 40 g
    baby-potatoes: 180 g
    cherry-tomatoes: 100 g
    hard-cheese: 10 g
    balsamic: 2 tsp
    olive-oil: 1 tsp
  steps:
    - Boil the potatoes until tender.
    - Oil the steak, sear it in a very hot pan for 3 minutes a side and rest it for 5.
    - Slice over the rocket, tomatoes and potatoes, with the vinegar and shavings of cheese.

- id: aubergine-and-lentil-parmigiana
  title: Aubergine and lentil parmigiana
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 40
  art: shallow-pan-of-food
  ingredients:
    aubergine: 0.5
    mozzarella: 60 g
    green-lentils: 150 g
    tinned-tomatoes: 200 g
    hard-cheese: 10 g
    basil: 2 tbsp
  steps:
    - Grill thin slices of aubergine until golden on both sides.
    - Simmer the lentils with the tomatoes and basil for 5 minutes.
    - Layer both in a dish with the cheeses and bake at 200°C for 20 minutes.

- id: garlic-prawn-and-broccoli-pasta
  title: Garlic prawn and broccoli pasta
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 15
  art: spaghetti
  ingredients:
    prawns: 150 g
    broccoli: 120 g
    pasta: 60 g
    garlic: 2 clove
    chilli-flakes: 0.25 tsp
    lemon: 0.25
    olive-oil: 2 tsp
  steps:
    - Boil the pasta, adding small florets of broccoli for the last 4 minutes.
    - Warm the sliced garlic and chilli in the oil, and cook the prawns until pink.
    - Toss everything together with the lemon juice.

- id: tuscan-beans-with-kale
  title: Tuscan beans with kale
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 20
  art: bowl-cream
  ingredients:
    cannellini: 240 g
    kale: 80 g
    yeast: 3 tbsp
    hemp: 1 tbsp
    garlic: 1 clove
    olive-oil: 1 tsp
    water: 150 ml
  steps:
    - Fry the garlic in the oil, add the shredded kale and water, and cover for 5 minutes.
    - Add the beans and simmer, pressing some with the spoon, until creamy.
    - Stir in the yeast and finish with the hemp.

- id: squash-and-cottage-cheese-risotto
  title: Squash and cottage cheese risotto
  cuisine: italian
  course: main
  tags: [gentle, standard]
  minutes: 30
  art: bowl-golden
  ingredients:
    butternut: 130 g
    cottage-cheese: 150 g
    rice: 40 g
    hard-cheese: 10 g
    vegetable-stock: 300 ml
    thyme: 0.25 tsp
  steps:
    - Simmer the rice, grated squash and thyme, adding the stock a ladle at a time, for 20 minutes.
    - Blend the cottage cheese until smooth.
    - Beat it in off the heat with the grated cheese, and rest for 2 minutes.

- id: asparagus-and-lemon-risotto
  title: Asparagus and lemon risotto
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 30
  art: bowl-green
  ingredients:
    asparagus: 130 g
    lemon: 0.25
    rice: 75 g
    peas: 40 g
    yeast: 1 tbsp
    olive-oil: 1 tbsp
    water: 450 ml
  steps:
    - Toast the rice in half the oil, then add the hot, salted water a ladle at a time for 15 minutes.
    - Stir in the sliced asparagus and the peas and cook for 4 more.
    - Beat in the yeast, lemon and remaining oil until it ripples.

- id: soft-polenta-with-mushrooms
  title: Soft polenta with mushrooms
  cuisine: italian
  course: main
  tags: [standard, full]
  minutes: 25
  art: bowl-golden
  ingredients:
    mushrooms: 180 g
    spinach: 50 g
    polenta: 70 g
    thyme: 0.5 tsp
    balsamic: 1 tsp
    olive-oil: 1 tbsp
    water: 350 ml
  steps:
    - Whisk the polenta into the boiling, salted water and cook for 6 minutes.
    - Fry the torn mushrooms hard in the oil with the thyme, then add the spinach and vinegar.
    - Spoon them over the polenta with all their juices.

- id: tomato-and-mozzarella-skewers
  title: Tomato and mozzarella skewers
  cuisine: italian
  course: snack
  tags: [standard, full]
  minutes: 4
  art: green-salad
  ingredients:
    cherry-tomatoes: 100 g
    mozzarella: 60 g
    basil: 1 tbsp
    balsamic: 1 tsp
  steps:
    - Thread the tomatoes, cubes of mozzarella and basil leaves onto cocktail sticks.
    - Sprinkle with the vinegar just before eating.

- id: white-bean-dip-with-soft-carrots
  title: White bean dip with soft carrots
  cuisine: italian
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: white-dip
  ingredients:
    cannellini: 90 g
    carrot: 1
    yeast: 2 tbsp
    lemon: 0.25
  steps:
    - Microwave batons of carrot with a spoonful of water for 2 minutes.
    - Blend the beans with the yeast, lemon juice and enough water to make a smooth dip.

- id: chocolate-silken-mousse
  title: Chocolate silken mousse
  cuisine: italian
  course: snack
  tags: [gentle, standard, full]
  minutes: 5
  art: mousse
  ingredients:
    cocoa: 1 tbsp
    silken-tofu: 180 g
    maple-syrup: 2 tsp
    vanilla: 0.25 tsp
  steps:
    - Drain the tofu and blend it with everything else until glossy.
    - Eat it straight away, or chill it for a firmer set.
