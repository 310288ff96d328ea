import type { CategoryData } from '../types';

export const drinks: CategoryData = {
  products: `
drink: alcohol, coconut water, energy drink, iced coffee, iced tea, juice,
  kombucha, smoothie, soda, sports drink, water
water: alkaline water, bottled water, distilled water, drinking water,
  purified water, sparkling water, spring water
sparkling water: club soda, mineral water, tonic
soda: cola, ginger ale, ginger beer, root beer
juice: apple juice, cider, cranberry juice, grape juice, juice box, lemonade,
  nectar, punch
iced coffee: cold brew, frappuccino, latte
alcohol: beer, cocktail, hard seltzer, liquor, wine
beer: ale, hefeweizen, ipa, lager, pilsner, stout
cocktail: margarita, mojito, sangria
liquor: brandy, cognac, gin, irish cream, liqueur, mezcal, rum, sake, soju,
  tequila, vodka, whiskey
tequila: anejo, reposado
whiskey: bourbon, scotch, single malt
wine: red wine, rose wine, sparkling wine, white wine
red wine: barolo, bordeaux, brunello, cabernet, cabernet sauvignon, chianti,
  cotes du rhone, malbec, merlot, pinot noir, red blend, rioja, shiraz, syrah,
  tempranillo, zinfandel
white wine: chablis, chardonnay, moscato, pinot grigio, pinot gris, riesling,
  sancerre, sauvignon blanc
sparkling wine: brut, cava, champagne, prosecco
`,
  brands: `
beer: blue moon, bud light, budweiser, coors, corona, dos equis, guinness,
  heineken, lagunitas, michelob, miller, modelo, pacifico, sam adams, sapporo,
  sierra nevada, stella artois
coconut water: harmless harvest, vita coco
energy drink: alani, celsius, monster, red bull, rockstar, yerba mate, zipfizz
hard seltzer: high noon, truly, white claw
iced tea: arizona, pure leaf, snapple
juice: capri sun, honest kids, izze, martinellis, minute maid, naked,
  ocean spray, suja, tropicana
soda: canada dry, coca cola, dr pepper, fanta, jarritos, mountain dew, olipop,
  pepsi, poppi, sprite, zevia
sparkling water: bubly, la croix, pellegrino, perrier, san pellegrino,
  sparkling ice, spindrift, topo chico, waterloo
sports drink: body armor, electrolit, gatorade, powerade, propel, vitamin water
water: aquafina, arrowhead, bai, crystal geyser, dasani, essentia, evian, fiji,
  hint, ozarka, poland spring, smartwater
rum: bacardi, captain morgan, malibu
tequila: casamigos, don julio, espolon, jose cuervo, patron
vodka: absolut, grey goose, ketel one, smirnoff, titos
whiskey: buffalo trace, bulleit, crown royal, fireball, glenlivet,
  jack daniels, jameson, jim beam, johnnie walker, macallan, makers mark,
  woodford
liquor: aperol, baileys, bombay, hennessy, kahlua, tanqueray
wine: apothic, caymus, decoy, josh cellars, kendall jackson, kim crawford,
  la crema, la marca, meiomi, moet, mondavi, veuve clicquot
kombucha: health ade, humm
`,
  hints: `
diet, napa, pinot, sonoma, sparkling
`,
};
