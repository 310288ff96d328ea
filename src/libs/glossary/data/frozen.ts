import type { CategoryData } from '../types';

export const frozen: CategoryData = {
  products: `
dessert: ice cream, cream puff
ice cream: frozen yogurt, gelato, ice cream bar, ice cream cone,
  ice cream sandwich, mochi, sherbet, sorbet
popsicle: freezer pop, fruit bar, fudge bar, ice pop
pizza: cauliflower pizza, cheese pizza, pepperoni pizza
dumpling: bao, dim sum, gyoza, mandu, pierogi, potsticker, shumai, wonton
appetizer: egg roll, lumpia, mozzarella stick, pizza roll, samosa, spanakopita,
  spring roll, taquito
chicken nugget: chicken bite, chicken chunk, chicken patty, chicken strip,
  dino nugget, nugget, popcorn chicken
burger: black bean burger, cheeseburger, salmon burger, slider, turkey burger,
  vegetable burger
fries: hash brown, sweet potato fries, tater tot
shellfish: calamari, shrimp
shrimp: scampi, shrimp tempura
fish: cod, fish stick, mahi, pollock
vegetable: edamame, mixed vegetable, normandy, riced cauliflower,
  cauliflower rice, stir fry
berry: berry blend, mixed berry, three berry, triple berry
fruit: acai, fruit blend, mango chunk
breakfast sandwich, burrito, chicken bake, chimichanga, corn dog, crab cake,
  empanada, french toast, fried rice, lasagna, meatball, onion ring,
  orange chicken, puff pastry, waffle, yakisoba
sausage: breakfast sausage, sausage link, sausage patty
`,
  brands: `
breakfast sandwich: jimmy dean
burger: beyond meat, impossible, morningstar
burrito: el monterey
chicken nugget: just bare, tyson
dumpling: bibigo, ling ling
fish: gortons, trident
fries: ore ida
ice cream: ben jerry, blue bell, breyers, dreyers, haagen dazs, haagen,
  klondike, magnum, melona, talenti, yasso
pizza: digiorno, motor city, red baron, sabatassos, totinos
popsicle: goodpop, jonny pops, otter pops, outshine
waffle: eggo
ajinomoto, amys, bagel bites, hot pocket, marie callender, sambazon, stouffers,
  uncrustables
`,
  hints: `
battered, breaded, frozen, panko, patty, tempura
`,
};
