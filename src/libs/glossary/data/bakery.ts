import type { CategoryData } from '../types';

export const bakery: CategoryData = {
  products: `
bakery: bagel, bread, cake, muffin, pastry, pie
bread: artisan roll, baguette, brioche, bun, challah, ciabatta, cornbread,
  country french, dinner roll, flatbread, focaccia, french bread, garlic bread,
  hoagie, loaf, multigrain bread, naan, pita, rye, sourdough, sweet roll,
  torta, wheat bread, white bread
bun: hamburger bun, hot dog bun
dessert: brownie, cake, cannoli, cobbler, macaron, macaroon, mousse, pie, tart,
  tiramisu
cake: bar cake, bundt, cheesecake, coffee cake, cupcake, panettone, pound cake,
  sheet cake, shortcake, tres leches, tuxedo cake
pastry: beignet, cinnamon roll, croissant, danish, donut, eclair, madeleine,
  morning bun, palmier, rugelach, scone, strudel, turnover
pie: apple pie, key lime pie, pecan pie, pumpkin pie
banana bread, crepe, english muffin
`,
  brands: `
bagel: einstein
naan: stonefire
bread: la brea
`,
  hints: `
artisan, baked, streusel
`,
};
