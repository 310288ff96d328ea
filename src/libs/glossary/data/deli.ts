import type { CategoryData } from '../types';

export const deli: CategoryData = {
  products: `
meat: bacon, deli meat, hot dog, sausage
deli meat: black forest ham, bologna, capicola, charcuterie, coppa, corned beef,
  genoa, ham, iberico, jamon, liverwurst, mortadella, oven roasted turkey,
  pancetta, pastrami, pate, pepperoni, prosciutto, roast beef, roast turkey,
  salami, serrano ham, sliced turkey, soppressata, turkey breast
ham: carver ham, spiral ham
bacon: canadian bacon, turkey bacon
hot dog: beef frank, dinner frank, polish sausage
sausage: andouille, bratwurst, chicken sausage, kielbasa, knockwurst, linguica,
  smoked sausage, summer sausage
cheese: aged cheddar, asiago, bellavitano, blue cheese, brie, burrata,
  cambozola, camembert, cheese flight, cheese platter, cheese tray, chevre,
  coastal cheddar, comte, cotija, edam, emmental, feta, fontina,
  fresh mozzarella, goat cheese, goat log, gorgonzola, gouda, gournay, gruyere,
  halloumi, manchego, mascarpone, oaxaca, paneer, parmesan, pecorino,
  queso blanco, queso fresco, raclette, romano, roquefort, stilton, taleggio,
  wensleydale
parmesan: grana padano, parmigiano, reggiano
dip: artichoke dip, avocado mash, baba ganoush, bruschetta, guacamole, hummus,
  onion dip, pico de gallo, pimento cheese, queso, spinach dip, tapenade, toum,
  tzatziki
chicken: chicken skewer, grilled chicken, rotisserie chicken
salmon: smoked salmon
pasta: gnocchi, ravioli, tortellini, tortelloni
pork: carnitas, pulled pork
prepared meal: barbacoa, beef stew, birria, bulgogi, burnt ends, butter chicken,
  casserole, chicken alfredo, chicken marsala, chile relleno, curry, fajita,
  falafel, gratin, gyro, jambalaya, kabob, mashed potato, meatloaf, paella,
  pastor, poke, quesadilla, quiche, risotto, scalloped potato, shawarma,
  shepherd pie, shrimp cocktail, stew, street taco, stroganoff, stuffed pepper,
  sushi, taco, tamale, tikka masala, tinga
salad: beet salad, broccoli salad, chicken salad, egg salad, greek salad,
  macaroni salad, pasta salad, potato salad, quinoa salad, seaweed salad,
  tabbouleh, tuna salad
sandwich: chicken wrap, pinwheel, roller tray
soup: bisque, broccoli cheddar, chowder, gumbo, minestrone, tomato basil soup,
  tortilla soup
sauce: pesto
food court: chicken bake, churro, hot dog soda, pepperoni slice, pizza slice,
  sundae, whole pizza
dessert: creme brulee, custard, flan, mousse, panna cotta, tiramisu
salsa: fresh salsa, mango salsa, salsa fresca
salami: dry salami, italian dry
fresh mozzarella: bocconcini, ciliegine, marinated mozzarella
blintz, caviar, ceviche, crab meat, dolma, egg bite, herring, imitation crab,
  kimchi, party platter, sauerkraut, tempeh, tofu, whitefish
`,
  brands: `
cheese: alouette, beechers, belgioioso, boursin, castello, dubliner, emmi,
  jarlsberg, kaltbach, laura chenel, president, rondele, sartori
deli meat: applegate, boars head, busseto, citterio, columbus, daniele, dietz,
  fiorucci, fratelli, hillshire, land o frost, oscar mayer, plainville, volpi
dip: bitchin, good foods, hannah, la terra fina
guacamole: wholly
hot dog: ball park, hebrew national, nathans
hummus: sabra
prepared meal: bob evans, cuisine solutions, del real, don miguel, kevins,
  reser, ruprecht, soules, sukhis
ravioli: rana
sausage: aidells, amylu, eckrich, evergood, johnsonville, kiolbassa, premio,
  teton
soup: blount, ivars, panera
hormel, lunchables
`,
  hints: `
cured, deli, entree, link, meal, platter, skewer, sous vide, uncured
`,
};
