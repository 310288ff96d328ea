import type { CategoryData } from '../types';

export const household: CategoryData = {
  products: `
paper goods: facial tissue, napkin, paper bowl, paper cup, paper plate,
  paper towel, toilet paper
tissue: facial tissue
plate: paper plate, plastic plate
cutlery: fork, plastic cutlery, spoon
trash bag: 10 gallon, 13 gallon, 33 gallon, 45 gallon, can liner, compactor bag,
  compostable bag, contractor bag, drawstring, flex tech, kitchen bag, lawn bag,
  outdoor bag, recycling bag, scented bag, tall kitchen, trash,
  wastebasket liner
storage bag: freezer bag, freezer gallon, freezer quart, gallon bag, quart bag,
  sandwich bag, slider bag, snack bag, storage gallon, storage quart, vacuum bag
foil: aluminum foil, foil pan, foil sheet
plastic wrap: food wrap, stretch tite
laundry: bleach, borax, color catcher, dryer sheet, fabric softener,
  laundry detergent, laundry sanitizer, scent booster, stain remover,
  washer cleaner
detergent: dishwasher detergent, laundry detergent
laundry detergent: free and clear, laundry pac, laundry pod, laundry sheet,
  liquid laundry, oxi powder, ultra clean
dryer sheet: fabric sheet
fabric softener: softener
dishwasher detergent: dish gel, dish pac, dish tab, dishwasher pac,
  dishwasher pod, dishwasher tablet
cleaning supplies: broom, cleaner, dish soap, disinfecting wipe, dust pan,
  duster, floor pad, mop, mop refill, rinse aid, scrub brush, sponge
cleaner: all purpose cleaner, bathroom cleaner, carpet shampoo, degreaser,
  disinfectant, drain cleaner, floor cleaner, glass cleaner, oven cleaner,
  toilet bowl cleaner, toilet wand
sponge: scouring pad, scrub sponge, scrubber
wipe: disinfecting wipe, household wipe
pet: bird seed, cat food, cat litter, cat treat, dog bed, dog food, dog toy,
  dog treat, pee pad, pet bed, puppy pad
pet food: cat food, dog food, wet food
dog food: adult dog, dog beef, dog chicken, dog lamb, dog salmon,
  healthy weight, kibble, lamb and rice, puppy food, senior dog, small dog
cat food: cat chicken, cat salmon, indoor cat, maintenance cat
dog treat: bully stick, chew stick, chicken jerky, dental chew, dental stick,
  dog biscuit, dog chew, duck jerky, pig ear, rawhide, training treat
cat litter: litter
grilling: briquette, charcoal, wood pellet
scent booster: fresh bead, scent bead
disposable cup: clear cup, coffee cup, cold cup, foam cup, hot cup, paper cup,
  party cup, plastic cup, portion cup, red cup
freezer bag: freezer gallon, freezer quart
paper plate: dinner plate, lunch plate
air freshener, baking cup, butcher paper, coffee filter, drinking straw,
  lint roller, lunch bag, moisture absorber, nitrile glove, odor eliminator,
  paper bag, parchment paper, poop bag, rubber glove, shopping bag, steam pan,
  takeout container, toothpick, wax paper
`,
  brands: `
air freshener: air wick, febreze, glade
aluminum foil: reynolds
cat food: fancy feast, friskies, meow mix, sheba
cat litter: fresh step, scoop away, tidy cats
cat treat: churu, temptations
charcoal: kingsford
cleaner: affresh, ajax, bar keepers, bona, clr, comet, drano, easy off,
  fabuloso, kaboom, lime away, liquid plumr, mr clean, murphy oil, odoban,
  pine sol, pink stuff, pledge, rid x, scrubbing bubbles, simple green,
  soft scrub, tilex, weiman
dish soap: dawn, palmolive
dishwasher detergent: blueland, cascade, finish
disinfectant: clorox, lysol
dog food: beneful, blue buffalo, cesar, farmers dog, freshpet, hills science,
  iams, merrick, natures domain, nulo, nutra nuggets, nutro, pedigree, purina,
  rachael ray, royal canin, taste of the wild
dog treat: beggin, dentastix, greenies, milk bone, nylabone, pupperoni,
  top chews
dryer sheet: bounce
fabric softener: downy, snuggle, suavitel
facial tissue: kleenex, puffs plus, scotties
glass cleaner: sprayway, windex
laundry detergent: all free clear, ariel, arm hammer, boulder clean, dreft,
  ecos, gain, persil, purex, seventh generation, tide, woolite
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
bead, cat, cleaning, compostable, dish, disinfecting, disposable, dog, fabric,
  kitten, load, oxi, pac, paper, pcr, ply, puppy, recycled, scent, scented,
  scrub, toilet, unscented, zipper
`,
};
