import type { CategoryData } from '../types';

export const frozen: CategoryData = {
  products: `
dessert: cream puff, ice cream
ice cream: almond bar, dessert bar, drumstick cone, frozen yogurt, fudge pop,
  gelato, ice bar, ice cream bar, ice cream cone, ice cream sandwich, kulfi,
  mochi, novelty, sherbet, sorbet, sundae cone, vanilla bar, yogurt bar
popsicle: freezer pop, fruit bar, fruit pop, fudge bar
pizza: cauliflower crust, cauliflower pizza, cheese pizza, deep dish,
  pepperoni pizza, rising crust, supreme pizza, thin crust
dumpling: bao, dim sum, har gow, mandu, momo, pierogi, shumai, soup dumpling,
  steamed bun, wonton, xiao long bao
appetizer: arancini, arepa, bagel dog, cheese bite, coconut shrimp,
  crab rangoon, croquette, egg roll, flauta, jalapeno popper, lumpia,
  mini quiche, mini taco, mozzarella stick, phyllo, pigs in blanket, pizza roll,
  potato skin, pupusa, samosa, spanakopita, spring roll, taquito, tequeno,
  wonton soup
chicken nugget: chicken bite, chicken chunk, chicken patty, chicken strip,
  dino nugget, lightly breaded, nugget, popcorn chicken
burger: angus patty, black bean burger, cheeseburger, chicken burger,
  salmon burger, sirloin patty, slider, turkey burger, vegetable burger,
  vegetable patty
fries: crinkle cut, hash brown, potato wedge, shoestring, sweet potato fries,
  tater tot
shellfish: calamari, shrimp
shrimp: scampi, shrimp tempura
fish: breaded cod, cod, fish and chips, fish fillet, fish stick, hake, mahi,
  orange roughy, pollock, salmon portion, swai, tilapia loin, unagi, whiting
vegetable: cauliflower rice, edamame, green pea, mixed vegetable, normandy,
  normandy vegetable, petite pea, riced cauliflower, roasted vegetable,
  stir fry, vegetable blend
berry: berry blend, mixed berry, three berry, triple berry
fruit: acai, dark sweet cherry, fruit blend, fruit medley, mango chunk,
  smoothie blend, whole strawberry, wild blueberry
sausage: breakfast sausage, sausage link, sausage patty
prepared meal: beef bowl, burrito bowl, chicken bowl, cordon bleu, enchilada,
  general tso, lo mein, mandarin chicken, pot pie, rice bowl, tempura chicken,
  teriyaki bowl
sandwich: calzone, melt, panini, pocket sandwich
chicken wing: buffalo wing
breakfast sandwich: croissant sandwich, eggwich
drink: smoothie
boba, breakfast sandwich, burrito, cheesesteak, chimichanga, corn dog,
  crab cake, empanada, french toast, fried rice, frittata, garlic toast, kimbap,
  lasagna, meatball, omelet, onion ring, orange chicken, pao de queijo, paratha,
  puff pastry, scallion pancake, seafood medley, sweet plantain, takoyaki,
  texas toast, waffle, yakisoba
`,
  brands: `
breakfast sandwich: jimmy dean
breakfast sausage: jones dairy
burger: beyond meat, bubba, don lee, dr praeger, impossible, morningstar
burrito: el monterey
chicken nugget: bell evans, dino buddies, just bare, pilgrims, real good, tyson,
  yummy dino
dumpling: bibigo, ling ling, synear, wei chuan
fish: gortons, high liner, morey, orca bay
fries: ore ida
fruit: townsend farms, wawona, wymans
ice cream: alden, ben jerry, blue bell, blue bunny, breyers, bubbies, dreyers,
  edys, good humor, haagen dazs, halo top, island way, its it, jenis, klondike,
  magnum, melona, my mochi, nestle drumstick, skinny cow, so delicious, talenti,
  tru fru, turkey hill, van leeuwen, yasso
pizza: california pizza, caulipower, digiorno, freschetta, home run inn,
  jacks pizza, miltons, motor city, red baron, sabatassos, screamin sicilian,
  tombstone, tonys, totinos
popsicle: goodpop, jonny pops, otter pops, outshine
prepared meal: birds eye, crazy cuizine, healthy choice, innovasian,
  lean cuisine, michael angelo, pf changs, tattooed chef
shrimp: seapak
taquito: delimex, jose ole
waffle: eggo
ajinomoto, amys, bagel bites, hot pocket, marie callender, sambazon, stouffers,
  uncrustables
`,
  hints: `
battered, breaded, frozen, panko, patty, tempura
`,
};
