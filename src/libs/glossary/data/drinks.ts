import type { CategoryData } from '../types';

export const drinks: CategoryData = {
  products: `
drink: alcohol, aloe drink, energy drink, horchata, iced coffee, iced tea, soda,
  sports drink, water
water: alkaline water, bottled water, distilled water, drinking water,
  flavored water, purified water, sparkling water, spring water
sparkling water: club soda, mineral water, tonic
soda: cola, cream soda, ginger ale, ginger beer, prebiotic soda, root beer
juice: lemonade
iced coffee: cold brew, draft latte, frappuccino, latte, nitro coffee
alcohol: beer, cocktail, hard seltzer, liquor, wine
beer: ale, hefeweizen, ipa, lager, pilsner, porter, shandy, stout
cocktail: bloody mary, daiquiri, eggnog liqueur, margarita, martini, mimosa,
  mojito, moscow mule, old fashioned, pina colada, sangria, spritz
liquor: absinthe, amaretto, baijiu, brandy, cachaca, cognac, gin, grappa,
  irish cream, limoncello, liqueur, mezcal, pisco, rum, sake, schnapps, soju,
  tequila, triple sec, vermouth, vodka, whiskey
tequila: anejo, blanco, reposado
whiskey: bourbon, scotch, single malt
wine: port wine, red wine, rose wine, sherry, sparkling wine, white wine
red wine: amarone, barbaresco, barbera, barolo, beaujolais, bordeaux, brunello,
  burgundy, cabernet, cabernet franc, cabernet sauvignon, carmenere,
  chateauneuf, chianti, chianti classico, cotes du rhone, crianza, garnacha,
  gigondas, gran reserva, grenache, malbec, margaux, medoc, meritage, merlot,
  montepulciano, nebbiolo, pauillac, petite sirah, pinot noir, pomerol,
  primitivo, red blend, ribera, rioja, saint emilion, sangiovese, shiraz,
  super tuscan, syrah, tempranillo, toscana, valpolicella, zinfandel
white wine: albarino, chablis, chardonnay, chenin, gavi, gewurztraminer, gruner,
  moscato, pinot grigio, pinot gris, pouilly fuisse, riesling, sancerre,
  sauvignon blanc, soave, vermentino, vinho verde, viognier, vouvray
sparkling wine: brut, cava, prosecco
sports drink: hydration drink, sport variety
iced tea: diet green tea, milk tea, sweet tea
drink
`,
  brands: `
beer: amstel, asahi, athletic brewing, blue moon, bud light, budweiser, busch,
  coors, corona, deschutes, dogfish, dos equis, elysian, estrella,
  firestone walker, founders, guinness, heineken, kirin, kona brewing, labatt,
  lagunitas, leinenkugel, michelob, michelob ultra, miller, modelo, molson,
  natural light, new belgium, pabst, pacifico, peroni, presidente, sam adams,
  sapporo, shiner, shock top, sierra nevada, stella artois, tecate, tsingtao,
  voodoo ranger, yuengling
bourbon: angels envy, basil hayden, blantons, buffalo trace, bulleit,
  eagle rare, elijah craig, four roses, jim beam, knob creek, makers mark,
  michters, old forester, wild turkey, woodford
cocktail: cutwater, mikes hard, nutrl, twisted tea
coconut water: harmless harvest
energy drink: alani, bang, bloom energy, c4, celsius, five hour, ghost energy,
  gorgie, guayaki, monster, red bull, reign, rockstar, yerba mate, yerbae,
  zipfizz, zoa
ginger ale: canada dry, vernors
hard seltzer: high noon, truly, white claw
iced coffee: la colombe
iced tea: arizona, gold peak, joyba, pure leaf, snapple, tejava
liquor: aperol, baileys, beefeater, bombay, cointreau, courvoisier, disaronno,
  grand marnier, hendricks, hennessy, jagermeister, kahlua, remy martin,
  tanqueray
prosecco: la marca, mionetto
root beer: a&w, barqs
rum: appleton, bacardi, captain morgan, flor de cana, malibu, zacapa
scotch: aberlour, ardbeg, balvenie, buchanans, chivas, dalmore, dewars,
  glenfiddich, glenlivet, glenmorangie, highland park, johnnie walker,
  lagavulin, laphroaig, macallan, monkey shoulder, oban, old parr, talisker
soda: 7up, a&w, canada dry, coca cola, crush, dr pepper, fanta, fever tree,
  jarritos, mountain dew, mug root beer, olipop, pepsi, poppi, schweppes,
  sprite, squirt, starry, sunkist, zevia
sparkling water: bubly, gerolsteiner, la croix, pellegrino, perrier, polar,
  san pellegrino, saratoga, sparkling ice, spindrift, topo chico, waterloo
sparkling wine: dom perignon, moet, taittinger, veuve clicquot
sports drink: body armor, electrolit, gatorade, powerade, prime hydration,
  propel, vitamin water
tequila: casamigos, cazadores, clase azul, don julio, espolon, herradura,
  hornitos, jose cuervo, milagro, patron, teremana
tonic: fever tree
vodka: absolut, belvedere, ciroc, grey goose, ketel one, smirnoff, stolichnaya,
  svedka, titos
water: acqua panna, aquafina, arrowhead, bai, core hydration, crystal geyser,
  dasani, deer park, essentia, eternal water, evian, fiji, hint, ice mountain,
  icelandic glacial, lifewtr, liquid death, mountain valley, niagara, ozarka,
  poland spring, polar, pure life, smartwater, voss, waiakea, zephyrhills
whiskey: angels envy, basil hayden, buffalo trace, bulleit, crown royal,
  fireball, hibiki, jack daniels, jameson, jim beam, knob creek, makers mark,
  nikka, redbreast, suntory, tullamore, wild turkey, woodford, yamazaki
wine: antinori, apothic, austin hope, barefoot, beringer, bogle, cakebread,
  catena, caymus, chandon, chateau st jean, concha toro, coppola, daou, decoy,
  dom perignon, duckhorn, edna valley, frei brothers, j lohr, joel gott,
  josh cellars, kendall jackson, kim crawford, korbel, la crema, la marca,
  louis jadot, meiomi, moet, mondavi, mumm, opus one, orin swift, oyster bay,
  rodney strong, rombauer, ruffino, santa margherita, silver oak, sonoma cutrer,
  stags leap, ste michelle, the prisoner, veuve clicquot, wente,
  whispering angel, woodbridge, yellow tail
`,
  hints: `
alkaline, barossa, blanc, bodega, brewing, carneros, cellars, chateau, classico,
  cuvee, diet, docg, domaine, estate, lodi, marlborough, mendoza, ml, napa,
  noir, oakville, paso robles, pinot, proof, reserva, rhone, riserva, rosso,
  russian river, rutherford, sonoma, sparkling, tenuta, vina, vineyard, vintner,
  willamette, winery, yr
`,
};
