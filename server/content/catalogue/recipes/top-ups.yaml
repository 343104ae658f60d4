- id: vanilla-milk-shake
  title: Vanilla milk shake
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 2
  art: glass-white
  ingredients:
    milk: 250 ml
    whey: 30 g
    vanilla: 0.5 tsp
  steps:
    - Shake everything hard in a jar with a few ice cubes.
    - Keep it in the fridge and sip it over an hour or two.

- id: strawberry-kefir-sipper
  title: Strawberry kefir sipper
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 3
  art: glass-pink
  ingredients:
    strawberries: 80 g
    kefir: 200 ml
    whey: 25 g
  steps:
    - Blend the strawberries with the kefir, then pulse in the powder.
    - Strain it if seeds bother you today.

- id: iced-cocoa-soya-shake
  title: Iced cocoa soya shake
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 3
  art: glass-cocoa
  ingredients:
    cocoa: 2 tsp
    soya-milk: 250 ml
    soya-protein: 30 g
    maple-syrup: 1 tsp
  steps:
    - Mix the cocoa to a paste with a spoonful of hot water.
    - Shake with the soya milk, protein powder and syrup, and pour over ice.

- id: banana-and-ginger-cooler
  title: Banana and ginger cooler
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 3
  art: glass-gold
  ingredients:
    banana: 0.5
    ginger: 1 tsp
    pea-protein: 40 g
    water: 350 ml
  steps:
    - Blend the banana and ginger with very cold water.
    - Add the protein powder and blend for a few seconds more. Take small sips.

- id: cherry-and-almond-sipper
  title: Cherry and almond sipper
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 3
  art: glass-pink
  ingredients:
    cherries: 80 g
    almond-milk: 300 ml
    pea-protein: 35 g
  steps:
    - Blend the frozen cherries and almond milk to a thin slush.
    - Pulse in the protein powder and drink it through a straw.

- id: peach-and-mint-cooler
  title: Peach and mint cooler
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 3
  art: glass-green
  ingredients:
    peaches: 120 g
    mint: 1 tbsp
    pea-protein: 40 g
    water: 300 ml
  steps:
    - Blend the peaches and mint with the water until pale green.
    - Shake with the protein powder and serve very cold.

- id: chicken-broth-to-sip
  title: Chicken broth to sip
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 4
  art: bowl-golden
  ingredients:
    cooked-chicken: 110 g
    ginger: 1 tsp
    water: 300 ml
  steps:
    - Shred the chicken as finely as you can.
    - Simmer it with the ginger and salted water for 3 minutes, and pour into a mug.

- id: honeyed-yogurt-by-the-spoon
  title: Honeyed yogurt by the spoon
  cuisine: american
  course: top_up
  tags: [gentle, standard, full]
  minutes: 2
  art: yogurt
  ingredients:
    honey: 1 tsp
    yogurt: 300 g
  steps:
    - Stir the honey through the yogurt.
    - Leave it in the fridge and take a few spoonfuls whenever you pass.

- id: mango-and-coconut-cooler
  title: Mango and coconut cooler
  cuisine: thai
  course: top_up
  tags: [gentle, standard, full]
  minutes: 3
  art: glass-gold
  ingredients:
    mango: 200 g
    coconut-milk: 2 tbsp
    water: 200 ml
  steps:
    - Blend the frozen mango with the coconut milk and water until thin and smooth.
    - Pour it into a bottle and keep it cold, to sip between meals.

- id: banana-on-rice-cakes
  title: Banana on rice cakes
  cuisine: british
  course: top_up
  tags: [gentle, standard, full]
  minutes: 2
  art: banana
  ingredients:
    rice-cakes: 2
    banana: 1
    maple-syrup: 1 tsp
  steps:
    - Mash the banana with the syrup.
    - Spread it on one rice cake at a time, so that they stay crisp while you nibble.
