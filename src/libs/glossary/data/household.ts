import type { CategoryData } from '../types';

export const household: CategoryData = {
  products: `
paper goods: facial tissue, napkin, paper bowl, paper cup, paper plate,
  paper towel, toilet paper
tissue: facial tissue
cup: cold cup, hot cup, paper cup, plastic cup, red cup
plate: paper plate, plastic plate
cutlery: fork, plastic cutlery, spoon
trash bag: compactor bag, contractor bag, drawstring, flex tech, kitchen bag,
  lawn bag, tall kitchen, trash, wastebasket liner, can liner
storage bag: freezer bag, freezer gallon, freezer quart, gallon bag, quart bag,
  sandwich bag, snack bag, vacuum bag
foil: aluminum foil, foil pan
plastic wrap: food wrap, stretch tite
coffee filter, parchment, parchment paper, straw, toothpick, wax paper
laundry: bleach, dryer sheet, fabric softener, laundry detergent,
  scent booster, stain remover
detergent: dishwasher detergent, laundry detergent
laundry detergent: laundry pac, laundry pod, liquid laundry, ultra clean
dryer sheet: fabric sheet
fabric softener: softener
dishwasher detergent: dish pac, dishwasher pac, dishwasher pod,
  dishwasher tablet
cleaning supplies: broom, cleaner, dish soap, disinfecting wipe, duster, mop,
  rinse aid, sponge
cleaner: all purpose cleaner, degreaser, disinfectant, drain cleaner,
  glass cleaner, toilet bowl cleaner, toilet wand
sponge: scouring pad, scrub sponge
wipe: disinfecting wipe, household wipe
air freshener, nitrile glove, rubber glove
pet: cat food, cat litter, cat treat, dog bed, dog food, dog toy, dog treat,
  pet bed, puppy pad, bird seed
pet food: cat food, dog food
dog food: adult dog, kibble, puppy food
cat food: maintenance cat, indoor cat
dog treat: bully stick, dental chew, dog biscuit, dog chew, rawhide
cat litter: litter
`,
  brands: `
air freshener: air wick, febreze, glade
cat food: fancy feast, friskies, meow mix, sheba
cat litter: fresh step, scoop away, tidy cats
cleaner: ajax, bona, comet, drano, fabuloso, mr clean, odoban, pine sol,
  scrubbing bubbles, simple green
disinfectant: clorox, lysol
glass cleaner: sprayway, windex
dish soap: dawn, palmolive
dishwasher detergent: cascade, finish
dog food: blue buffalo, cesar, iams, natures domain, nutro, pedigree, purina
dog treat: dentastix, greenies, milk bone
dryer sheet: bounce
fabric softener: downy, snuggle, suavitel
aluminum foil: reynolds
facial tissue: kleenex
laundry detergent: all free clear, arm hammer, dreft, ecos, gain, persil,
  purex, tide
mop: o cedar, swiffer
paper plate: chinet, dixie
plastic cup: solo
paper towel: bounty, brawny, viva
napkin: vanity fair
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
cat, cleaning, dish, disinfecting, disposable, dog, fabric, kitten, paper, ply,
  puppy, scent, toilet
`,
};
