import type { CategoryData } from '../types';

export const produce: CategoryData = {
  products: `
produce: fruit, herb, salad, vegetable
fruit: apple, apricot, aprium, avocado, banana, berry, cherimoya, cherry,
  citrus, coconut, date, dragon fruit, durian, feijoa, fig, fruit bowl,
  fruit tray, grape, guava, jackfruit, jujube, kiwi, longan, loquat, lychee,
  mango, mangosteen, melon, nectarine, papaya, passion fruit, peach, pear,
  persimmon, pineapple, plantain, plum, plumcot, pluot, pomegranate, quince,
  rambutan, soursop, starfruit, stone fruit, tamarind
apple: ambrosia, autumn glory, braeburn, cortland, cosmic crisp, empire apple,
  envy, evercrisp, fuji, gala, golden delicious, granny smith, honeycrisp,
  jazz apple, jonagold, kanzi, koru, lucy glo, macoun, mcintosh, opal apple,
  pazazz, pink lady, red delicious, rockit, smitten, snapdragon, sugarbee,
  sweetango, wild twist
avocado: hass
berry: blackberry, blueberry, cranberry, goldenberry, gooseberry, kiwi berry,
  mulberry, pineberry, raspberry, strawberry
cherry: rainier
citrus: grapefruit, kumquat, lemon, lime, orange, pomelo
orange: blood orange, cara cara, mandarin, minneola, navel, satsuma, sumo,
  tangelo, valencia
date: deglet, medjool
grape: autumn crisp, black grape, black seedless, candy dream, candy heart,
  candy snap, concord, cotton candy, cotton candy grape, green grape,
  green seedless, holiday grape, moon drop, muscat, red globe, red grape,
  red seedless, sable grape, sweet globe, sweet sapphire, thomcord
mango: alphonso, ataulfo, honey mango, keitt, kesar
melon: canary melon, cantaloupe, casaba, crenshaw, dino melon, galia,
  golden dew, hami, honeydew, mini watermelon, sugar kiss, watermelon
pear: anjou, asian pear, bartlett, bosc, comice, danjou, forelle
pomegranate: aril
vegetable: artichoke, asparagus, bean sprout, beet, bitter melon, bok choy,
  broccoli, broccoli rabe, brussels sprout, cabbage, carrot, cassava,
  cauliflower, celeriac, celery, chayote, corn, cucumber, daikon, eggplant,
  endive, fennel, gai lan, garlic, ginger, green bean, jicama, kohlrabi,
  leafy greens, leek, lemongrass, microgreens, mushroom, napa cabbage, okra,
  onion, parsnip, pea, pepper, potato, pumpkin, radicchio, radish, rhubarb,
  romanesco, rutabaga, sprout, squash, sweet potato, taro, tomatillo, tomato,
  turnip, vegetable tray, watercress, yu choy, yuca
broccoli: broccolini, floret
corn: bicolor, bicolor corn, corn cob, sweet corn
leafy greens: arugula, chard, collard, kale, lettuce, power greens, spinach
lettuce: artisan lettuce, butter lettuce, green leaf, iceberg, little gem,
  romaine, romaine heart, spring mix
mushroom: baby bella, bella, chanterelle, cremini, crimini, enoki, maitake,
  morel, oyster mushroom, portabella, portobello, shiitake, shimeji,
  trumpet mushroom, white mushroom
onion: green onion, red onion, shallot, sweet onion, vidalia, white onion,
  yellow onion
pea: snap pea, snow pea, sugar snap
pepper: anaheim, bell pepper, chile, chili pepper, habanero, jalapeno,
  mini pepper, poblano, serrano, shishito, sweet pepper, thai chili
potato: baby potato, baker, baking potato, creamer potato, fingerling,
  gold potato, idaho, little potato, red potato, russet, yukon gold
squash: acorn squash, butternut, delicata, kabocha, spaghetti squash,
  yellow squash, zucchini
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
mandarin: murcott, orri
salad kit: asian cashew, caesar kit, chopped kit, chopped salad, green goddess,
  sweet kale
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
bunch, greenhouse, hothouse, hydroponic, ripe, seedless, vine
`,
};
