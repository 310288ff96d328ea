import type { CategoryData } from '../types';

export const household: CategoryData = {
  products: `
paper goods: facial tissue, napkin, paper bowl, paper cup, paper plate,
  paper towel, toilet paper
tissue: facial tissue
plate: paper plate, plastic plate
cutlery: fork, plastic cutlery, spoon
trash bag: 10 gallon, 13 gallon, 33 gallon, 45 gallon, can liner, compactor bag,
  contractor bag, drawstring, flex tech, kitchen bag, lawn bag, outdoor bag,
  tall kitchen, trash, wastebasket liner
storage bag: freezer bag, freezer gallon, freezer quart, gallon bag, quart bag,
  sandwich bag, slider bag, snack bag, storage gallon, storage quart, vacuum bag
foil: aluminum foil, foil pan
plastic wrap: food wrap, stretch tite
laundry: bleach, dryer sheet, fabric softener, laundry detergent, scent booster,
  stain remover
detergent: dishwasher detergent, laundry detergent
laundry detergent: free and clear, laundry pac, laundry pod, laundry sheet,
  liquid laundry, oxi powder, ultra clean
dryer sheet: fabric sheet
fabric softener: softener
dishwasher detergent: dish gel, dish pac, dish tab, dishwasher pac,
  dishwasher pod, dishwasher tablet
cleaning supplies: broom, cleaner, dish soap, disinfecting wipe, duster, mop,
  rinse aid, sponge
cleaner: all purpose cleaner, bathroom cleaner, carpet shampoo, degreaser,
  disinfectant, drain cleaner, floor cleaner, glass cleaner, oven cleaner,
  toilet bowl cleaner, toilet wand
sponge: scouring pad, scrub sponge
wipe: disinfecting wipe, household wipe
pet: bird seed, cat food, cat litter, cat treat, dog bed, dog food, dog toy,
  dog treat, pet bed, puppy pad
pet food: cat food, dog food
dog food: adult dog, dog beef, dog chicken, dog lamb, dog salmon,
  healthy weight, kibble, lamb and rice, puppy food, senior dog, small dog
cat food: cat chicken, cat salmon, indoor cat, maintenance cat
dog treat: bully stick, chicken jerky, dental chew, dog biscuit, dog chew,
  duck jerky, pig ear, rawhide
cat litter: litter
grilling: briquette, charcoal, wood pellet
scent booster: fresh bead, scent bead
disposable cup: clear cup, cold cup, foam cup, hot cup, paper cup, plastic cup,
  red cup
freezer bag: freezer gallon, freezer quart
coffee filter, parchment, parchment paper, toothpick, wax paper
air freshener, baking cup, butcher paper, drinking straw, lint roller,
  nitrile glove, rubber glove, shopping bag, steam pan, takeout container
`,
  brands: `
air freshener: air wick, febreze, glade
aluminum foil: reynolds
cat food: fancy feast, friskies, meow mix, sheba
cat litter: fresh step, scoop away, tidy cats
cat treat: churu, temptations
cleaner: affresh, ajax, bar keepers, bona, clr, comet, drano, easy off,
  fabuloso, kaboom, mr clean, odoban, pine sol, pledge, scrubbing bubbles,
  simple green, soft scrub, tilex, weiman
dish soap: dawn, palmolive
dishwasher detergent: cascade, finish
disinfectant: clorox, lysol
dog food: beneful, blue buffalo, cesar, freshpet, hills science, iams,
  natures domain, nulo, nutro, pedigree, purina, rachael ray, royal canin
dog treat: dentastix, greenies, milk bone
dryer sheet: bounce
fabric softener: downy, snuggle, suavitel
facial tissue: kleenex, scotties
glass cleaner: sprayway, windex
laundry detergent: all free clear, ariel, arm hammer, dreft, ecos, gain, persil,
  purex, seventh generation, tide, woolite
mop: o cedar, swiffer
napkin: vanity fair
paper plate: chinet, dixie
paper towel: bounty, brawny, viva
plastic cup: solo
plastic wrap: press n seal, saran
rinse aid: jet dry
scent booster: unstopables
sponge: magic eraser, scotch brite, scrub daddy
stain remover: oxiclean, resolve, shout
storage bag: ziploc
toilet paper: angel soft, charmin, cottonelle, quilted northern, scott
trash bag: forceflex, glad, hefty
`,
  hints: `
bead, cat, cleaning, dish, disinfecting, disposable, dog, fabric, kitten, load,
  pac, paper, ply, puppy, scent, scented, scrub, toilet, unscented, zipper
`,
};
