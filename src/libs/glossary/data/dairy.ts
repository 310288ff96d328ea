import type { CategoryData } from '../types';

export const dairy: CategoryData = {
  products: `
dairy: butter, cheese, cottage cheese, cream, cream cheese, milk, sour cream,
  yogurt
butter: butter quarters, grass fed butter, irish butter, margarine,
  salted butter, spreadable butter, unsalted butter
cheese: american cheese, cheddar, cheese block, cheese slice, cheese stick,
  colby, colby jack, four cheese, havarti, mexican blend, monterey jack,
  muenster, pepper jack, provolone, ricotta, sharp cheddar, shredded cheese,
  shredded mozzarella, shredded parmesan, sliced cheese, string cheese, swiss
cream: crema, creme fraiche, half and half, heavy cream, whipped cream
creamer: coffee creamer, half and half
egg: brown egg, cage free, free range, hard boiled, large egg, pasture egg,
  pasture raised, quail egg
milk: a2, fat free milk, goat milk, homogenized, lactose free, lowfat milk,
  nonfat milk, reduced fat milk, skim milk, ultra filtered milk, whole milk
yogurt: dahi, greek yogurt, lassi, parfait, skyr, yogurt drink, yogurt tube
juice: orange juice
yogurt drink: probiotic drink
whipped cream: whipped topping
egg white: liquid white
meat: bacon, hot dog
bacon: applewood bacon, canadian bacon, center cut bacon, sliced bacon,
  thick cut, turkey bacon
hot dog: beef frank, dinner frank, polish sausage
drink: kombucha
deli meat: black forest ham, bologna, oven roasted turkey, roast turkey
ham: extra lean ham, honey ham, sliced ham
biscuit dough, buttermilk, buttery spread, chocolate milk, cold foam,
  cookie dough, crescent roll, egg white, eggnog, ginger shot, juice shot,
  kefir, liquid egg, pie crust, pudding, rice pudding, uncooked tortilla
`,
  brands: `
almond milk: califia
butter: blue bonnet, challenge, country crock, earth balance, finlandia,
  i cant believe, kerrygold, land o lakes, lurpak, plugra, smart balance
cheese: arla, babybel, borden, cacique, cheese heads, cracker barrel, frigo,
  galbani, great lakes, kraft singles, polly o, sargento, sonoma creamery,
  tillamook
cottage cheese: good culture
cream cheese: philadelphia
creamer: coffee mate, international delight, nutpods, silk
deli meat: hillshire, land o frost, oscar mayer
egg: egglands, happy egg, nellies, pete gerry, vital farms, wilcox
hot dog: ball park, hebrew national, nathans
juice: naked, pom wonderful
juice shot: kor shot, suja, vive organic
kefir: lifeway
kombucha: brew dr, health ade, humm, kevita, synergy
milk: alexandre, clover sonoma, darigold, fairlife, horizon, lactaid,
  maple hill, organic valley, straus
oat milk: planet oat
orange juice: floridas natural, simply orange, tropicana
pudding: jello, kozy shack
sour cream: breakstone, daisy, knudsen
tortilla: tortillaland
whipped cream: cool whip, reddi wip
yogurt: activia, brown cow, chobani, danactive, danimals, dannon, ellenos, fage,
  gogurt, icelandic provisions, la fermiere, lala, light fit, mountain high,
  noosa, oikos, oui, siggis, stonyfield, two good, wallaby, yakult, yobaby,
  yokids, yoplait, zoi
gopi, karoun, lunchables, verka
`,
  hints: `
dozen, fat free, greek, lowfat, nonfat, reduced fat, sharp, shredded
`,
};
