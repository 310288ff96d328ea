import type { CategoryData } from '../types';

export const drinks: CategoryData = {
  products: `
drink: alcohol, aloe drink, coconut water, energy drink, horchata, iced coffee,
  iced tea, juice, kombucha, smoothie, soda, sports drink, water
water: alkaline water, bottled water, distilled water, drinking water,
  flavored water, purified water, sparkling water, spring water
sparkling water: club soda, mineral water, tonic
soda: cola, ginger ale, ginger beer, root beer
juice: apple juice, cider, cranberry juice, grape juice, juice box, lemonade,
  punch
iced coffee: cold brew, frappuccino, latte
alcohol: beer, cocktail, hard seltzer, liquor, wine
beer: ale, hefeweizen, ipa, lager, pilsner, porter, shandy, stout
cocktail: bloody mary, daiquiri, eggnog liqueur, margarita, martini, mimosa,
  mojito, moscow mule, old fashioned, pina colada, sangria, spritz
liquor: amaretto, brandy, cognac, gin, irish cream, limoncello, liqueur, mezcal,
  pisco, rum, sake, schnapps, soju, tequila, triple sec, vermouth, vodka,
  whiskey
tequila: anejo, blanco, reposado
whiskey: bourbon, scotch, single malt
wine: port wine, red wine, rose wine, sherry, sparkling wine, white wine
red wine: amarone, barbaresco, barbera, barolo, beaujolais, bordeaux, brunello,
  burgundy, cabernet, cabernet sauvignon, carmenere, chateauneuf, chianti,
  cotes du rhone, crianza, garnacha, gigondas, grenache, malbec, medoc,
  meritage, merlot, montepulciano, nebbiolo, pauillac, pinot noir, primitivo,
  red blend, ribera, rioja, sangiovese, shiraz, syrah, tempranillo, toscana,
  valpolicella, zinfandel
white wine: albarino, chablis, chardonnay, chenin, gewurztraminer, moscato,
  pinot grigio, pinot gris, riesling, sancerre, sauvignon blanc, vermentino,
  vinho verde, viognier
sparkling wine: brut, cava, champagne, prosecco
sports drink: hydration drink, sport variety
iced tea: diet green tea, milk tea, sweet tea
`,
  brands: `
beer: amstel, blue moon, bud light, budweiser, busch, coors, corona, deschutes,
  dogfish, dos equis, firestone walker, guinness, heineken, kona brewing,
  lagunitas, michelob, michelob ultra, miller, modelo, natural light,
  new belgium, pabst, pacifico, peroni, presidente, sam adams, sapporo, shiner,
  sierra nevada, stella artois, tecate, voodoo ranger, yuengling
cocktail: cutwater, mikes hard, nutrl, twisted tea
coconut water: harmless harvest, vita coco
energy drink: alani, bang, c4, celsius, five hour, ghost energy, guayaki,
  monster, red bull, reign, rockstar, yerba mate, zipfizz, zoa
hard seltzer: high noon, truly, white claw
iced tea: arizona, pure leaf, snapple
juice: apple eve, capri sun, honest kids, izze, juicy juice, jumex, kerns,
  langers, martinellis, minute maid, naked, ocean spray, pom wonderful, sunny d,
  v8
kombucha: health ade, humm
liquor: aperol, baileys, beefeater, bombay, cointreau, courvoisier, disaronno,
  grand marnier, hendricks, hennessy, jagermeister, kahlua, remy martin,
  tanqueray
rum: appleton, bacardi, captain morgan, flor de cana, malibu, zacapa
soda: 7up, a&w, canada dry, coca cola, crush, dr pepper, fanta, fever tree,
  jarritos, mountain dew, mug root beer, olipop, pepsi, poppi, schweppes,
  sprite, squirt, starry, sunkist, zevia
sparkling water: bubly, la croix, pellegrino, perrier, san pellegrino,
  sparkling ice, spindrift, topo chico, waterloo
sports drink: body armor, electrolit, gatorade, powerade, prime hydration,
  propel, vitamin water
tequila: casamigos, cazadores, clase azul, don julio, espolon, herradura,
  hornitos, jose cuervo, milagro, patron, teremana
vodka: absolut, belvedere, ciroc, grey goose, ketel one, smirnoff, stolichnaya,
  svedka, titos
water: acqua panna, aquafina, arrowhead, bai, core hydration, crystal geyser,
  dasani, deer park, essentia, evian, fiji, hint, ice mountain, lifewtr,
  liquid death, niagara, ozarka, poland spring, polar, pure life, smartwater,
  voss, zephyrhills
whiskey: angels envy, balvenie, basil hayden, buchanans, buffalo trace, bulleit,
  chivas, crown royal, dewars, fireball, glenfiddich, glenlivet, glenmorangie,
  jack daniels, jameson, jim beam, johnnie walker, knob creek, lagavulin,
  laphroaig, macallan, makers mark, old parr, suntory, wild turkey, woodford
wine: apothic, barefoot, beringer, bogle, caymus, chandon, concha toro, coppola,
  daou, decoy, dom perignon, duckhorn, j lohr, josh cellars, kendall jackson,
  kim crawford, korbel, la crema, la marca, meiomi, moet, mondavi, mumm,
  oyster bay, rombauer, ruffino, santa margherita, silver oak, stags leap,
  ste michelle, the prisoner, veuve clicquot, whispering angel, woodbridge,
  yellow tail
`,
  hints: `
bodega, brewing, cellars, chateau, classico, cuvee, diet, docg, domaine, estate,
  marlborough, mendoza, ml, napa, paso robles, pinot, proof, reserva, riserva,
  rosso, sonoma, sparkling, tenuta, vina, vineyard, willamette, winery, yr
`,
};
