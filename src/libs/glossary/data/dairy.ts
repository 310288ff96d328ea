import type { CategoryData } from '../types';

export const dairy: CategoryData = {
  products: `
dairy: butter, cheese, cottage cheese, cream, cream cheese, milk, sour cream,
  yogurt
butter: butter quarters, margarine, salted butter, unsalted butter
cheese: american cheese, cheddar, cheese block, cheese slice, cheese stick,
  colby, colby jack, havarti, mexican blend, monterey jack, mozzarella,
  muenster, pepper jack, provolone, ricotta, sharp cheddar, shredded cheese,
  shredded mozzarella, sliced cheese, string cheese, swiss
cream: half and half, heavy cream, whipped cream
creamer: coffee creamer, half and half
egg: brown egg, cage free, free range, hard boiled, large egg, pasture raised
milk: fat free milk, homogenized, lactose free, lowfat milk, nonfat milk,
  reduced fat milk, skim milk, ultra filtered milk, whole milk
yogurt: greek yogurt, parfait, skyr, yogurt drink, yogurt tube
juice: orange juice
yogurt drink: probiotic drink
whipped cream: whipped topping
egg white: liquid white
buttermilk, buttery spread, chocolate milk, cold foam, cookie dough,
  crescent roll, egg white, eggnog, ginger shot, juice shot, kefir, liquid egg,
  pudding, rice pudding
`,
  brands: `
butter: blue bonnet, challenge, country crock, earth balance, kerrygold,
  land o lakes, lurpak, plugra, smart balance
cheese: babybel, borden, cabot, cacique, cheese heads, cracker barrel, frigo,
  galbani, kraft singles, laughing cow, polly o, sargento, tillamook
cream cheese: philadelphia
creamer: coffee mate, international delight, nutpods, silk
egg: egglands, happy egg, nellies, pete gerry, vital farms, wilcox
juice shot: kor shot, suja, vive organic
kefir: lifeway
milk: darigold, fairlife, horizon, lactaid, organic valley
orange juice: floridas natural, simply orange, tropicana
pudding: jello, kozy shack
sour cream: breakstone, daisy, knudsen
whipped cream: cool whip, reddi wip
yogurt: activia, chobani, danimals, dannon, ellenos, fage, gogurt,
  icelandic provisions, la fermiere, lala, light fit, mountain high, noosa,
  oikos, oui, siggis, stonyfield, two good, wallaby, yakult, yobaby, yokids,
  yoplait
`,
  hints: `
dozen, fat free, greek, lowfat, nonfat, reduced fat, sharp, shredded
`,
};
