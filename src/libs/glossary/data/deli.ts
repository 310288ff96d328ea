import type { CategoryData } from '../types';

export const deli: CategoryData = {
  products: `
meat: deli meat, sausage
deli meat: antipasto, bresaola, calabrese, capicola, charcuterie, coppa,
  corned beef, finocchiona, genoa, ham, iberico, jamon, liverwurst, mortadella,
  pancetta, pastrami, pate, pepperoni, pepperoni stick, prosciutto, roast beef,
  salami, serrano ham, sliced turkey, soppressata, speck, turkey breast
ham: carver ham, spiral ham
sausage: andouille, boudin, bratwurst, chicken sausage, hot link, kielbasa,
  knockwurst, lap cheong, linguica, longanisa, smoked sausage, summer sausage
cheese: aged cheddar, asiago, bellavitano, blue cheese, brie, burrata,
  cambozola, camembert, cheese curd, cheese flight, cheese platter, cheese tray,
  cheese variety, chevre, coastal cheddar, comte, cotija, edam, emmental,
  english cheddar, feta, fontina, fresh mozzarella, goat cheese, goat log,
  gorgonzola, gouda, gournay, gruyere, halloumi, humboldt fog, iberico cheese,
  irish cheddar, manchego, mascarpone, mimolette, mozzarella, oaxaca, paneer,
  panela, parmesan, pecorino, port salut, queso blanco, queso fresco, raclette,
  reserve cheddar, romano, roquefort, saint andre, stilton, taleggio,
  triple cream, truffle cheese, vintage cheddar, wensleydale
parmesan: grana padano, parmigiano, reggiano
dip: artichoke dip, avocado mash, baba ganoush, bruschetta, buffalo dip,
  garlic dip, garlic spread, guacamole, hummus, jalapeno dip, labneh, muhammara,
  onion dip, pico de gallo, pimento cheese, queso, seven layer, spinach dip,
  street corn dip, tapenade, toum, tzatziki
chicken: chicken skewer, grilled chicken, rotisserie chicken
salmon: smoked salmon
pasta: gnocchi, ravioli, tortellini
pork: carnitas, pulled pork
prepared meal: barbacoa, beef broccoli, birria, biryani, braised beef, bulgogi,
  burnt ends, butter chicken, cabbage roll, casserole, chicken alfredo,
  chicken curry, chicken fajita, chicken marsala, chicken masala,
  chicken parmesan, chile relleno, chile verde, coconut curry, curry, fajita,
  falafel, gratin, gyro, jambalaya, kabob, korma, mashed potato, meatloaf,
  osso buco, paella, paneer masala, pastor, poke, quesadilla, quiche, risotto,
  saag, scalloped potato, shawarma, shepherd pie, shrimp cocktail, stew,
  street taco, stroganoff, stuffed pepper, sushi, taco, tamale, tikka masala,
  tinga, vindaloo, yakitori
salad: bean salad, beet salad, broccoli salad, chicken salad, chickpea salad,
  cobb salad, crab salad, egg salad, grain salad, greek salad, lobster salad,
  macaroni salad, pasta salad, potato salad, quinoa salad, seafood salad,
  seaweed salad, shrimp salad, tabbouleh, tuna salad
sandwich: banh mi, chicken wrap, club sandwich, pinwheel, roller tray
soup: bisque, broccoli cheddar, chowder, french onion soup, gumbo, lentil soup,
  minestrone, pozole, tomato basil soup, tomato soup, tortilla soup,
  wedding soup
sauce: pesto
food court: chicken bake, churro, hot dog combo, hot dog soda, pepperoni slice,
  pizza slice, sundae, whole pizza
dessert: creme brulee, custard, flan, mousse, panna cotta, tiramisu
salsa: fresh salsa, mango salsa, salsa fresca
salami: dry salami, italian dry
fresh mozzarella: bocconcini, ciliegine, marinated mozzarella
seafood: octopus
prosciutto: di parma
blintz, caviar, ceviche, chapati, crab meat, dessert, dolma, dosa, egg bite,
  grape leaves, herring, idli, imitation crab, kimchi, lobster spread,
  party platter, pickled herring, prepared meal, salmon roe, sandwich,
  sauerkraut, soup, surimi, tempeh, tofu, whitefish
`,
  brands: `
cheese: alouette, auricchio, beechers, beemster, belgioioso, boursin, cabot,
  castello, cello, cypress grove, dodoni, dubliner, el mexicano, emmi,
  ile de france, jarlsberg, kaltbach, laughing cow, laura chenel, locatelli,
  montchevre, old amsterdam, president, rondele, roth, sartori, zanetti
deli meat: applegate, boars head, busseto, citterio, columbus, creminelli,
  daniele, dietz, fiorucci, fratelli, gallo, plainville, true story, veroni,
  volpi
dip: bitchin, good foods, hannah, hope foods, ithaca, la terra fina, rojos,
  stonemill
guacamole: wholly
hummus: sabra
kimchi: jongga
pickle: grillos
prepared meal: bob evans, cuisine solutions, deep indian, del real, don miguel,
  harris ranch, john soules, kevins, mama mancini, pulmuone, reser, ruprecht,
  saffron road, soules, sukhis
ravioli: rana
sausage: aidells, amylu, bilinskis, casual gourmet, conecuh, eckrich, evergood,
  johnsonville, kiolbassa, premio, sabatinos, tarantino, teton
soup: blount, ivars, panera
tofu: house foods, nasoya
hormel
`,
  hints: `
cured, deli, entree, link, meal, platter, skewer, sous vide, uncured
`,
};
