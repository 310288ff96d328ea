/** `term: other names of the same thing` */
export const synonyms = `
alcohol: booze
allergy medicine: allergy pill, allergy relief
almond milk: almond beverage
aluminum foil: tin foil
antacid: heartburn, heartburn medicine, indigestion
aril: pomegranate seed
baby formula: infant formula
baby wipe: diaper wipe
bacon bits: crumbled bacon
barbecue sauce: bbq sauce
beef patty: burger patty, hamburger patty
bell pepper: capsicum
bike: bicycle
body wash: shower gel
bottled water: case of water
bratwurst: brat
bread crumbs: breadcrumbs
broth: stock
brussels sprout: brussels
bug spray: insect repellent, mosquito repellent
burger: hamburger
candy: confection
cantaloupe: muskmelon
cat litter: kitty litter
charcoal: lump charcoal
chicken broth: chicken stock
chickpea: garbanzo
cilantro: coriander
clothing: apparel, clothes
coca cola: coke
cocoa: cocoa powder
coffee maker: coffee machine
coffee pod: coffee capsule, k cup, kcup
cold medicine: cough medicine, cough syrup, flu medicine
contact solution: lens solution, multipurpose solution
cooking spray: oil spray
copy paper: printer paper
cotton swab: cotton bud
cutlery: plastic fork, plastic silverware, plastic spoon, plastic utensil
deli meat: cold cuts, lunch meat, sandwich meat
deodorant: antiperspirant
diaper: nappy
dish soap: dish detergent, dish liquid, dishwashing liquid
dishwasher detergent: dishwasher soap, dishwashing detergent
disinfecting wipe: cleaning wipe, disinfectant wipe, sanitizing wipe
donut: doughnut
dressing: salad dressing
drink: beverage
dumpling: gyoza, potsticker
eggplant: aubergine
electrolyte: hydration mix, hydration packet
extension cord: power cord
eye drop: artificial tears
eyeglasses: spectacles
fabric softener: fabric conditioner
fillet: filet
fish oil: omega, omega 3
flatware: silverware
floss: dental floss
flushable wipe: wet wipe
fries: french fries
fruit snack: fruit gummy
game console: gaming console
gas: fuel, gasoline, petrol
gift wrap: wrapping paper
gray: grey
green bean: french bean, haricot vert, string bean
green onion: scallion, spring onion
ground beef: hamburger meat, minced beef
gum: chewing gum
hamburger bun: burger bun
hand sanitizer: sanitizer
hand soap: hand wash
hazelnut spread: chocolate spread
headphones: earbuds, earphones
heavy cream: heavy whipping, whipping cream
hot chocolate: hot cocoa
hot dog: frank, frankfurter, wiener
jacket: coat
jam: jelly
kabob: kabab, kebab
ketchup: catsup
kid: child, children
kimbap: gimbap
kirkland signature: kirkland
ladies: women
laundry detergent: laundry soap, washing powder
light bulb: led bulb
lotion: moisturizer
luggage: suitcase
mac and cheese: macaroni and cheese
makeup: cosmetics
mandarin: clementine, tangerine
mayonnaise: mayo
medicine: drug, medication
mms: mm
nasal spray: nose spray
omelet: omelette
pain reliever: headache medicine, pain medicine, pain relief, painkiller
pajamas: pyjamas, sleepwear
pants: slacks, trousers
parchment paper: baking paper, parchment
pasta sauce: spaghetti sauce
perfume: cologne, fragrance
phone: cell phone, smartphone
plant milk: dairy free milk, nondairy milk
plastic wrap: cling film, cling wrap, saran wrap
plush: stuffed animal
popsicle: ice pop
prepared meal: ready meal
protein shake: protein drink
prune: dried plum
ranch: ranch dressing
reading glasses: readers
refrigerator: fridge
rotisserie chicken: roast chicken, rotisserie
salami: salame
shaver: electric razor, electric shaver
shoe: footwear
shrimp: prawn
skillet: fry pan, frying pan
sleep aid: sleeping pill
slow cooker: crock pot
smoked salmon: lox
sneaker: athletic shoe, running shoe, tennis shoe
sockeye: sockeye salmon
soda: soda pop, soft drink
sofa: couch
sparkling water: carbonated water, fizzy water, seltzer, soda water
sparkling wine: champagne
spice: seasoning
sports drink: electrolyte drink
stew meat: beef stew, stew beef
storage bag: baggie, plastic bag, zip bag, ziploc bag, ziplock bag, zipper bag
sunscreen: spf, sunblock, suntan lotion
sweatpants: track pants
sweet potato: yam
sweetener: sugar substitute
swimsuit: bathing suit, swimwear
swiss: swiss cheese
t shirt: tee, tshirt
tabbouleh: tabouli
television: tv
toilet paper: bath tissue, bathroom tissue, toilet roll, toilet tissue
tortellini: tortelloni
tortilla chip: nacho chip
trash bag: bin liner, garbage bag
trash can: garbage can, wastebasket
vacuum: vacuum cleaner
vegetable: veggie
washing machine: washer
water: h2o
whipped cream: whip cream
whiskey: whisky
wiper blade: windshield wiper
yogurt: yoghurt
zucchini: courgette
`;
