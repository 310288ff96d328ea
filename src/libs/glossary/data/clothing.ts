import type { CategoryData } from '../types';

export const clothing: CategoryData = {
  products: `
clothing: base layer, dress, jacket, leggings, outfit, overalls, pajamas, pants,
  robe, romper, shirt, shorts, skirt, skort, sock, sweater, swimsuit, underwear
shirt: blouse, button down, dress shirt, flannel, henley, jersey, long sleeve,
  overshirt, oxford, polo, short sleeve, t shirt, tank top, tunic, v neck
sweater: cardigan, crewneck, half zip, poncho, pullover, quarter zip, shawl,
  sweatshirt, turtleneck
sweatshirt: full zip, hoodie
jacket: anorak, blazer, bomber, down jacket, fleece, parka, peacoat, puffer,
  rain jacket, raincoat, shacket, softshell, trench, vest, windbreaker
pants: ankle pants, capri, cargo pants, chino, corduroy, culotte, dress pants,
  jeans, jogger, khaki, palazzo, snow pants, sweatpants, wide leg
leggings: tights, yoga pants
pajamas: lounge set, loungewear, nightgown, onesie, sleep set, sleeper
underwear: boxer, boxer brief, boyshort, bra, bralette, brief, camisole,
  hipster, panty, shapewear, sports bra, thong, undershirt
sock: crew sock, no show, wool sock
swimsuit: bikini, board shorts, rash guard, swim trunks
shoe: boot, cleat, clog, espadrille, flip flop, hiker, loafer, moccasin,
  rain boot, sandal, slip on, slipper, sneaker, snow boot, water shoe
hat: ball cap, beanie
belt, bodysuit, costume, coverall, crossbody, glove, handbag, jumpsuit, mitten,
  scarf, sundress, tracksuit, wallet
`,
  brands: `
clothing: 32 degrees, adidas, banana republic, buffalo jeans, calvin klein,
  carhartt, carters, champion, chaps, columbia, danskin, dkny, eddie bauer,
  ellen tracy, fila, free country, gap, gerry, gloria vanderbilt, greg norman,
  haggar, hang ten, hilary radley, hunter boots, hurley, izod, jessica simpson,
  kenneth cole, lands end, lole, lucky brand, marc new york, matty m, max mia,
  michael kors, mondetta, nautica, nike, north face, oneill, original penguin,
  orvis, patagonia, pekkle, perry ellis, puma, quiksilver, ralph lauren, reebok,
  roxy, speedo, spyder, three dots, tommy bahama, tommy hilfiger, tuff,
  under armour, unionbay, van heusen, vince camuto, volcom, weatherproof
jeans: levis, wrangler
pants: dockers
shoe: asics, birkenstock, brooks, clarks, cole haan, converse, crocs, keds,
  khombu, merrell, new balance, saucony, skechers, sorel, sperry, steve madden,
  timberland, ugg
sneaker: asics, brooks, converse, keds, new balance, saucony, skechers
underwear: bali, felina, fruit of the loom, hanes, jockey, maidenform, warners
`,
  hints: `
active, ankle, boy, cargo, cashmere, crew, crop, denim, fit, girl, hood, hooded,
  knit, ladies, lined, lounge, men, merino, modal, neck, plaid, ponte, ribbed,
  scuba, seamless, sherpa, sleeve, stretch, stripe, swim, terry, thermal,
  toddler, top, twill, velour, waist, wool, woven, youth, zip
`,
};
