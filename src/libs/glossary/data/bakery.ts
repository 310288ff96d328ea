import type { CategoryData } from '../types';

export const bakery: CategoryData = {
  products: `
bakery: bagel, bread, cake, muffin, pastry, pie
bread: artisan bread, artisan roll, baguette, boule, brioche, bun, challah,
  cheese bread, ciabatta, cornbread, country french, cranberry walnut bread,
  dinner roll, flatbread, focaccia, french bread, garlic bread, hoagie,
  italian bread, kaiser roll, loaf, multigrain, multigrain bread, naan, pita,
  pugliese, pumpernickel, rye, sourdough, torta, whole grain
dessert: brownie, cake, cannoli, cobbler, macaron, macaroon, pie, tart
cake: angel food, bar cake, bundt, carrot cake, cheesecake, chocolate cake,
  coffee cake, crumb cake, cupcake, half sheet, lemon loaf, panettone,
  pound cake, red velvet, round cake, sheet cake, shortcake, tres leches,
  tuxedo cake
pastry: babka, bear claw, beignet, braid, cinnamon roll, concha, cream horn,
  croissant, danish, donut, eclair, fritter, kouign amann, madeleine,
  morning bun, pain au chocolat, palmier, pull apart, rugelach, scone,
  sticky bun, strudel, turnover
pie: apple pie, cherry pie, cream pie, key lime pie, meringue pie, peach pie,
  pecan pie, pumpkin pie
cookie: chocolate chunk, cookie tray, gourmet cookie, oatmeal raisin
muffin: blueberry muffin, corn muffin
banana bread, crepe
`,
  brands: `
bagel: einstein
bread: la brea
naan: stonefire
`,
  hints: `
artisan, baked, lattice, rustic, streusel
`,
};
