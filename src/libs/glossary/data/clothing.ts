import type { CategoryData } from '../types';

export const clothing: CategoryData = {
  products: `
clothing: base layer, dress, jacket, leggings, outfit, overalls, pajamas, pants,
  robe, romper, shirt, shorts, skirt, skort, sock, sweater, swimsuit, underwear
shirt: blouse, button down, camp shirt, dress shirt, flannel, henley, jersey,
  long sleeve, overshirt, oxford, polo, rugby shirt, short sleeve, t shirt,
  tank top, tunic, v neck
sweater: cardigan, crewneck, half zip, poncho, pullover, quarter zip, shawl,
  sweatshirt, turtleneck
sweatshirt: full zip, hoodie
jacket: anorak, blazer, bomber, down jacket, fleece, parka, peacoat, puffer,
  rain jacket, raincoat, shacket, softshell, trench, vest, windbreaker
pants: ankle pants, bootcut, capri, cargo pants, chino, corduroy, culotte,
  dress pants, five pocket, jeans, jogger, khaki, palazzo, snow pants,
  sweatpants, tech pants, wide leg
leggings: tights, yoga pants
pajamas: lounge set, loungewear, nightgown, onesie, sleep set, sleeper
underwear: boxer, boxer brief, boyshort, bra, bralette, brief, camisole,
  hipster, panty, shapewear, sports bra, thong, undershirt
sock: ankle sock, crew sock, no show, quarter sock, wool sock
swimsuit: bikini, board shorts, cover up, rash guard, swim trunks, tankini
shoe: boot, cleat, clog, espadrille, flip flop, hiker, loafer, moccasin,
  rain boot, sandal, slide sandal, slip on, slipper, sneaker, snow boot,
  trail shoe, water shoe
hat: ball cap, beanie, visor
belt, bodysuit, costume, coverall, crossbody, glove, handbag, jumpsuit, mitten,
  necktie, scarf, snowsuit, sundress, tracksuit, wallet
`,
  brands: `
clothing: 32 degrees, adidas, andrew marc, anne klein, avalanche,
  banana republic, birch stone, briggs, brooks brothers, buffalo jeans,
  calvin klein, carhartt, carters, champion, chaps, character, chaser, columbia,
  danskin, dkny, eddie bauer, ellen tracy, english laundry, fila, free country,
  frye, gaiam, gap, gerry, gloria vanderbilt, greg norman, haggar, hang ten,
  hilary radley, hunter boots, hurley, izod, jachs, jessica simpson,
  kenneth cole, kensie, lacoste, lands end, legendary outfitters, lole,
  lucky brand, lukka, marc new york, mario serrani, matty m, max mia,
  michael kors, mondetta, nautica, nicole miller, nike, north face, oneill,
  original penguin, orvis, patagonia, pekkle, perry ellis, puma, quiksilver,
  ralph lauren, reebok, roxy, sage collective, sanctuary, speedo, splendid,
  spyder, tahari, ted baker, three dots, tommy bahama, tommy hilfiger, tuff,
  under armour, unionbay, van heusen, vera wang, vince camuto, volcom, voyager,
  weatherproof, well worn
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
