import type { CategoryData } from '../types';

export const produce: CategoryData = {
  products: `
produce: fruit, vegetable, herb, salad
fruit: apple, apricot, avocado, banana, berry, cherry, citrus, coconut, date,
  dragon fruit, fig, grape, guava, jackfruit, kiwi, lychee, longan, mango,
  melon, nectarine, papaya, passion fruit, peach, pear, persimmon, pineapple,
  plantain, plum, pluot, plumcot, pomegranate, rambutan, stone fruit
apple: ambrosia, braeburn, cosmic crisp, envy, fuji, gala, golden delicious,
  granny smith, honeycrisp, pink lady, red delicious, sugarbee, sweetango
avocado: hass
berry: blackberry, blueberry, cranberry, goldenberry, raspberry, strawberry
cherry: rainier
citrus: grapefruit, kumquat, lemon, lime, orange, pomelo
orange: cara cara, mandarin, minneola, navel, satsuma, sumo, tangelo, valencia
date: medjool, deglet
grape: black seedless, green seedless, red seedless, muscat, moon drop
mango: ataulfo
melon: cantaloupe, honeydew, watermelon
pear: anjou, bartlett, bosc, comice
pomegranate: aril
vegetable: artichoke, asparagus, beet, bok choy, broccoli, brussels sprout,
  cabbage, carrot, cauliflower, celery, corn, cucumber, eggplant, fennel,
  garlic, ginger, green bean, jicama, leafy greens, leek, mushroom, okra,
  onion, parsnip, pea, pepper, potato, pumpkin, radish, rhubarb, sprout,
  squash, sweet potato, tomatillo, tomato, turnip, vegetable tray
broccoli: broccolini, floret
corn: bicolor corn, corn cob, sweet corn
leafy greens: arugula, chard, collard, kale, lettuce, power greens, spinach
lettuce: butter lettuce, iceberg, little gem, romaine, spring mix
mushroom: baby bella, chanterelle, cremini, crimini, portabella, portobello,
  shiitake
onion: green onion, shallot, vidalia
pea: snap pea, snow pea, sugar snap
pepper: bell pepper, chile, habanero, jalapeno, mini pepper, poblano, serrano,
  shishito, sweet pepper
potato: fingerling, russet, yukon gold
squash: butternut, zucchini
tomato: campari, cherry tomato, grape tomato, roma, tomato on vine
herb: basil, chive, cilantro, dill, mint, parsley, rosemary, sage, thyme
salad: caesar, chopped salad, coleslaw, salad kit, salad mix, spring mix
`,
  brands: `
banana: chiquita
berry: driscolls
mandarin: cuties, halos
salad: earthbound, fresh express, taylor farms
tomato: cherubs, naturesweet
dole, zespri
`,
  hints: `
bunch, greenhouse, hothouse, ripe, seedless, vine
`,
};
