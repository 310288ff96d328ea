import type { CategoryData } from '../types';

export const deli: CategoryData = {
  products: `
meat: bacon, deli meat, hot dog, sausage
deli meat: black forest ham, bologna, capicola, charcuterie, corned beef, ham,
  mortadella, oven roasted turkey, pancetta, pastrami, pepperoni, prosciutto,
  roast beef, salami, sliced turkey, soppressata, turkey breast
ham: spiral ham, carver ham
bacon: canadian bacon, turkey bacon
hot dog: beef frank, dinner frank, polish sausage
sausage: andouille, chicken sausage, kielbasa, smoked sausage
cheese: asiago, blue cheese, brie, burrata, camembert, chevre, comte, cotija,
  feta, fontina, fresh mozzarella, goat cheese, gorgonzola, gouda, gruyere,
  halloumi, manchego, mascarpone, paneer, parmesan, pecorino, queso fresco,
  romano
parmesan: grana padano, parmigiano, reggiano
dip: artichoke dip, guacamole, hummus, queso, spinach dip, tzatziki
chicken: rotisserie chicken, chicken skewer, grilled chicken
salmon: lox, smoked salmon
pasta: gnocchi, ravioli, tortellini, tortelloni
pork: carnitas, pulled pork
prepared meal: barbacoa, birria, bulgogi, burnt ends, chicken alfredo, curry,
  enchilada, fajita, falafel, gyro, kabob, mashed potato, meatloaf, poke,
  pot pie, quesadilla, quiche, scalloped potato, shawarma, shepherd pie,
  shrimp cocktail, street taco, stuffed pepper, sushi, taco, tamale,
  tikka masala
salad: chicken salad, egg salad, pasta salad, potato salad, quinoa salad,
  seaweed salad
sandwich: chicken wrap, pinwheel, roller tray
soup: bisque, chowder, tortilla soup
sauce: pesto
caviar, crab meat, egg bite, kimchi, party platter, sauerkraut, tofu
food court: churro, pizza slice, sundae, whole pizza
`,
  brands: `
cheese: beechers, belgioioso, boursin, dubliner, jarlsberg, sartori
deli meat: boars head, busseto, citterio, columbus, dietz, fiorucci, hillshire,
  oscar mayer
guacamole: wholly
hot dog: ball park, hebrew national, nathans
hummus: sabra
prepared meal: del real, kevins, sukhis
ravioli: rana
sausage: aidells, amylu, johnsonville, kiolbassa
hormel, lunchables
`,
  hints: `
cured, deli, entree, link, meal, platter, rotisserie, skewer, sous vide,
  uncured
`,
};
