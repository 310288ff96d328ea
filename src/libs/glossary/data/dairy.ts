import type { CategoryData } from '../types';

export const dairy: CategoryData = {
  products: `
dairy: butter, cheese, cream, cream cheese, cottage cheese, milk, sour cream,
  yogurt
butter: butter quarters, margarine, salted butter, unsalted butter
cheese: american cheese, cheddar, cheese stick, colby, colby jack, havarti,
  mexican blend, monterey jack, mozzarella, muenster, pepper jack, provolone,
  ricotta, shredded cheese, string cheese, swiss
cream: half and half, heavy cream, whipped cream
creamer: coffee creamer, half and half
egg: brown egg, cage free, free range, hard boiled, large egg, pasture raised
egg white, eggnog, liquid egg, buttermilk, chocolate milk, kefir, pudding
milk: fat free milk, homogenized, lactose free, lowfat milk, nonfat milk,
  reduced fat milk, skim milk, whole milk
plant milk: almond milk, coconut milk, oat milk, soy milk
yogurt: greek yogurt, skyr, yogurt drink, yogurt tube, parfait
juice: orange juice
`,
  brands: `
butter: challenge, country crock, kerrygold, land o lakes, plugra
cheese: babybel, cabot, cheese heads, frigo, galbani, kraft singles,
  laughing cow, sargento, tillamook
cream cheese: philadelphia
creamer: coffee mate, international delight, nutpods
egg: egglands, vital farms, wilcox
milk: darigold, fairlife, horizon, lactaid, organic valley
almond milk: almond breeze, califia
oat milk: oatly
sour cream: daisy, knudsen
whipped cream: cool whip, reddi wip
yogurt: activia, chobani, danimals, dannon, fage, gogurt, noosa, oikos, siggis,
  stonyfield, yakult, yoplait
`,
  hints: `
dozen, fat free, greek, lowfat, nonfat, reduced fat, sharp, shredded
`,
};
