import type { CategoryData } from '../types';

export const frozen: CategoryData = {
  products: `
dessert: cream puff, ice cream
ice cream: almond bar, dessert bar, drumstick cone, frozen yogurt, gelato,
  ice cream bar, ice cream cone, ice cream sandwich, mochi, sherbet, sorbet,
  sundae cone, vanilla bar
popsicle: freezer pop, fruit bar, fruit pop, fudge bar
pizza: cauliflower crust, cauliflower pizza, cheese pizza, deep dish,
  pepperoni pizza, rising crust, supreme pizza, thin crust
dumpling: bao, dim sum, mandu, pierogi, shumai, wonton
appetizer: arancini, arepa, cheese bite, crab rangoon, croquette, egg roll,
  jalapeno popper, lumpia, mini quiche, mozzarella stick, phyllo, pizza roll,
  pupusa, samosa, spanakopita, spring roll, taquito, tequeno
chicken nugget: chicken bite, chicken chunk, chicken patty, chicken strip,
  dino nugget, lightly breaded, nugget, popcorn chicken
burger: black bean burger, cheeseburger, salmon burger, slider, turkey burger,
  vegetable burger
fries: hash brown, sweet potato fries, tater tot
shellfish: calamari, shrimp
shrimp: scampi, shrimp tempura
fish: cod, fish fillet, fish stick, hake, mahi, pollock, salmon portion, swai,
  tilapia loin, whiting
vegetable: cauliflower rice, edamame, green pea, mixed vegetable, normandy,
  normandy vegetable, riced cauliflower, roasted vegetable, stir fry,
  vegetable blend
berry: berry blend, mixed berry, three berry, triple berry
fruit: acai, dark sweet cherry, fruit blend, fruit medley, mango chunk,
  smoothie blend, whole strawberry, wild blueberry
sausage: breakfast sausage, sausage link, sausage patty
prepared meal: cordon bleu, enchilada, general tso, lo mein, pot pie, rice bowl,
  teriyaki bowl
sandwich: calzone, melt, panini, pocket sandwich
chicken wing: buffalo wing
breakfast sandwich: croissant sandwich, eggwich
boba, breakfast sandwich, burrito, cheesesteak, chimichanga, corn dog,
  crab cake, empanada, french toast, fried rice, frittata, garlic toast,
  lasagna, meatball, omelet, onion ring, orange chicken, paratha, puff pastry,
  scallion pancake, seafood medley, sweet plantain, texas toast, waffle,
  yakisoba
`,
  brands: `
breakfast sandwich: jimmy dean
breakfast sausage: jones dairy
burger: beyond meat, bubba, don lee, dr praeger, impossible, morningstar
burrito: el monterey
chicken nugget: just bare, real good, tyson, yummy dino
dumpling: bibigo, ling ling
fish: gortons
fries: ore ida
ice cream: ben jerry, blue bell, blue bunny, breyers, dreyers, edys, good humor,
  haagen, haagen dazs, halo top, island way, its it, jenis, klondike, magnum,
  melona, so delicious, talenti, tru fru, van leeuwen, yasso
pizza: california pizza, digiorno, freschetta, miltons, motor city, red baron,
  sabatassos, tombstone, tonys, totinos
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
