import type { CategoryData } from '../types';

export const produce: CategoryData = {
  products: `
produce: fruit, herb, salad, vegetable
fruit: apple, apricot, avocado, banana, berry, cherimoya, cherry, citrus,
  coconut, date, dragon fruit, durian, fig, fruit bowl, fruit tray, grape,
  guava, jackfruit, kiwi, longan, lychee, mango, mangosteen, melon, nectarine,
  papaya, passion fruit, peach, pear, persimmon, pineapple, plantain, plum,
  plumcot, pluot, pomegranate, quince, rambutan, starfruit, stone fruit,
  tamarind
apple: ambrosia, braeburn, cosmic crisp, envy, fuji, gala, golden delicious,
  granny smith, honeycrisp, jazz apple, jonagold, kanzi, mcintosh, opal apple,
  pink lady, red delicious, rockit, sugarbee, sweetango
avocado: hass
berry: blackberry, blueberry, cranberry, goldenberry, raspberry, strawberry
cherry: rainier
citrus: grapefruit, kumquat, lemon, lime, orange, pomelo
orange: blood orange, cara cara, mandarin, minneola, navel, satsuma, sumo,
  tangelo, valencia
date: deglet, medjool
grape: autumn crisp, black grape, black seedless, concord, cotton candy,
  cotton candy grape, green grape, green seedless, moon drop, muscat, red globe,
  red grape, red seedless
mango: ataulfo
melon: cantaloupe, galia, hami, honeydew, mini watermelon, watermelon
pear: anjou, bartlett, bosc, comice
pomegranate: aril
vegetable: artichoke, asparagus, beet, bok choy, broccoli, brussels sprout,
  cabbage, carrot, cassava, cauliflower, celery, chayote, corn, cucumber,
  daikon, eggplant, endive, fennel, garlic, ginger, green bean, jicama,
  leafy greens, leek, mushroom, okra, onion, parsnip, pea, pepper, potato,
  pumpkin, radicchio, radish, rhubarb, rutabaga, sprout, squash, sweet potato,
  taro, tomatillo, tomato, turnip, vegetable tray, watercress, yuca
broccoli: broccolini, floret
corn: bi color, bicolor, bicolor corn, corn cob, sweet corn
leafy greens: arugula, chard, collard, kale, lettuce, power greens, spinach
lettuce: butter lettuce, iceberg, little gem, romaine, spring mix
mushroom: baby bella, chanterelle, cremini, crimini, oyster mushroom,
  portabella, portobello, shiitake, trumpet mushroom
onion: green onion, red onion, shallot, sweet onion, vidalia, white onion,
  yellow onion
pea: snap pea, snow pea, sugar snap
pepper: bell pepper, chile, habanero, jalapeno, mini pepper, poblano, serrano,
  shishito, sweet pepper
potato: baby potato, baking potato, creamer potato, fingerling, gold potato,
  red potato, russet, yukon gold
squash: butternut, zucchini
tomato: angel sweet, beefsteak tomato, campari, cherry tomato, cocktail tomato,
  flavor bomb, grape tomato, heirloom tomato, kumato, roma, snacking tomato,
  sugar bomb, tomato on vine, wild wonder
herb: basil, chive, cilantro, dill, mint, parsley, rosemary, sage, thyme
salad: caesar, caesar salad, chopped kit, chopped salad, coleslaw, garden salad,
  salad blend, salad kit, salad mix, spring mix, sweet kale
nectarine: white nectarine
cucumber: english cucumber, mini cucumber, persian cucumber
carrot: baby carrot
lemon: meyer lemon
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
