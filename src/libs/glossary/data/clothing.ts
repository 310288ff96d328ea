import type { CategoryData } from '../types';

export const clothing: CategoryData = {
  products: `
clothing: base layer, dress, jacket, leggings, outfit, overalls, pajamas,
  pants, robe, romper, shirt, shorts, skirt, skort, sock, sweater, swimsuit,
  underwear
shirt: blouse, button down, flannel, henley, long sleeve, polo, short sleeve,
  t shirt, tank top, tunic
sweater: cardigan, crewneck, half zip, pullover, quarter zip, sweatshirt,
  turtleneck
sweatshirt: full zip, hoodie
jacket: anorak, blazer, fleece, parka, puffer, raincoat, shacket, softshell,
  vest, windbreaker
pants: capri, cargo pants, chino, jeans, jogger, khaki, snow pants, sweatpants
leggings: tights, yoga pants
pajamas: loungewear, lounge set, nightgown, onesie, sleep set, sleeper
underwear: boxer, boxer brief, bra, bralette, brief, camisole, hipster, panty,
  undershirt
sock: crew sock, no show, wool sock
swimsuit: bikini, board shorts, rash guard, swim trunks
shoe: boot, clog, flip flop, loafer, moccasin, sandal, slipper, sneaker
hat: ball cap, beanie
belt, bodysuit, costume, glove, jumpsuit, mitten, scarf
`,
  brands: `
clothing: adidas, banana republic, calvin klein, carhartt, carters, champion,
  columbia, dkny, eddie bauer, fila, gap, gerry, hurley, izod, jessica simpson,
  lucky brand, mondetta, nautica, nike, orvis, pekkle, puma, reebok, spyder,
  tommy hilfiger, under armour, weatherproof
jeans: levis, wrangler
pants: dockers
shoe: birkenstock, crocs, khombu, new balance, skechers, sperry, ugg
underwear: felina, hanes, jockey
`,
  hints: `
active, boy, cashmere, crew, denim, girl, hooded, knit, ladies, lined, lounge,
  men, merino, sleeve, swim, toddler, top, wool, youth
`,
};
