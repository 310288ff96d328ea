import type { CategoryData } from '../types';

export const bakery: CategoryData = {
  products: `
bakery: bagel, cake, muffin, pastry, pie
bread: artisan bread, artisan roll, baguette, batard, bolillo, boule, bun,
  challah, cheese bread, ciabatta, cornbread, country french,
  cranberry walnut bread, demi baguette, dinner roll, focaccia, french bread,
  garlic bread, hoagie, italian bread, jalapeno cheddar bread, kaiser roll,
  loaf, multigrain, multigrain bread, olive bread, pugliese, pumpernickel,
  roasted garlic bread, rosemary bread, rustic italian, rye, sourdough, telera,
  torta, whole grain
dessert: brownie, cake, cannoli, cobbler, macaron, macaroon, pie, tart
cake: angel food, bar cake, birthday cake, bundt, butter cake, carrot cake,
  cheesecake, chocolate cake, coffee cake, crumb cake, cupcake, half sheet,
  lava cake, lemon loaf, mini cake, mousse cake, pound cake, red velvet,
  round cake, sheet cake, shortcake, tres leches, tuxedo cake, vanilla cake,
  white cake
pastry: almond croissant, babka, bear claw, beignet, braid, butter croissant,
  cinnamon roll, concha, cream horn, croissant, danish, donut, eclair, fritter,
  kolache, kouign amann, kringle, morning bun, pain au chocolat, pull apart,
  rugelach, scone, sticky bun, strudel, turnover
pie: apple pie, banana cream, cherry pie, chocolate cream pie, cream pie,
  key lime pie, meringue pie, peach pie, pecan pie, pumpkin pie
cookie: chocolate chunk, cookie tray, gourmet cookie, mini cookie,
  oatmeal raisin, variety cookie
muffin: blueberry muffin, chocolate muffin, corn muffin, poppy seed muffin
bagel: everything bagel, plain bagel
bakery, banana bread
`,
  brands: `
bagel: einstein
bread: la brea
naan: stonefire
`,
  hints: `
artisan, lattice, rustic, streusel
`,
};
