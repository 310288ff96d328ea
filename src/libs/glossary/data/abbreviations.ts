/**
 * `expansion: abbreviations`. Plain truncations and dropped vowels are resolved
 * by rule; list those that are irregular, very short or ambiguous. Of several
 * expansions of one abbreviation, the context decides, then the more common word.
 */
export const abbreviations = `
advanced: adv
albacore: alb
all purpose: ap
allergy: aller
almond: alm, almd, almnd
aluminum: alum
american: amer
antibiotic free: abf
apple: apl, appl
apple cider vinegar: acv
arm hammer: ah
artichoke: arti
assorted: asst, asstd, ast, astd
atlantic: atl
avocado: avo, avoc
bacon: bcn
bag: bg
banana: ban, bnna
bar: br
barbecue: bbq
basil: bas
bath tissue: bath
battery: bat, batt, btry
bean: bn
beef: bf
berry: brry, bry
beverage: bev
black: bk, blk
blend: bld, blnd
blue: blu
blueberry: blub, blubry, blueb
bone in: bi
boneless: bls, bnl, bnls
boneless skinless: blsl, bnsk, bs
book: bk
bottle: btl
box: bx
boxer brief: bb
bread: bd, brd
breakfast: bfast, bkfst, brkfst
breast: brs, brst, bst
broccoli: broc, brocc
brown: brn, brwn
butter: bt, btr, bttr, butr, butt
cabernet: cab
caesar: ceasar, csr
cage free: cf
california: ca, cal, cali
calvin klein: ck
caramel: carm, carml, crml
cartridge: crt
cauliflower: caul, cauli
chardonnay: chard
cheddar: chd, chdd, chdr, ched, chedd
cheese: ch, cheez, chez, chs, chse, chz
chicken: chck, chic, chick, chix, chk, chkn, chx, ck, ckn
chip: chp
chocolate: cho, choc, choco
choice: chc
chop: chp
christmas: xmas
cinnamon: cin, cinn
clean: cln
coconut: ccnt, coco
coffee: cfe, cof, coff
conditioner: cond
cooked: ckd
cookie: ckie, cky
corn: crn
count: cnt, ct
cracker: crckr, crk, crkr
cranberry: cran, crn
cream: cr, crm
creamer: crmr
crispy: crspy
cucumber: cuc, cuke
cutting: cut
dark: dk, drk
daves killer: dkb
del monte: dm
deodorant: deo, deod
detergent: det, deterg
dip: dp
dishwasher: dw
double: dbl
dozen: doz, dz
dressing: drs, drsg
dried: drd
drink: drk, drnk
drumstick: drmstk, drumstix
eddie bauer: eb
extra: ex, xtr, xtra
extra large: xl, xlg, xxl
extra virgin: ev, xv
extra virgin olive oil: evo, evoo
fabric: fab
fat free: ff
fillet: flt
flavor: flv
flour: fl, flr
food: fd
foster farms: ff
free range: fr
freezer: frz, frzr
french: fr, frn, frnch
fresh: frs, frsh
frozen: froz, frz, frzn, fz, fzn, iqf
fruit: frt
gallon: gal, gl
garlic: gar, garl, grlc
general mills: gm
gift: gft
gift card: gc
gluten free: gf
grain: grn
granola: gran, grnla
grape: grp
grass fed: gfed
greek: gk, grk
green: gre, grn
grilled: grld
ground: gnd, gr, grd, grnd
ground beef: gb
guacamole: guac
half and half: hh
head shoulders: hs
heart: hrt
heavy: hvy
heavy duty: hd
high efficiency: he
hillshire: hf
honey: hny
hothouse: hh
ice cream: ic
italian: ital, itl
jacket: jckt, jkt
jalapeno: jal, jalap
jimmy dean: jd
juice: jc, jce
kirkland signature: kirk, ks
ladies: lad, lds
large: lg, lge, lrg
laundry: laun, ldry, lndry
lemon: lem, lmn
light: lgt, lt
liquid: liq, lqd
liter: ltr
load: ld, lds
long sleeve: ls
low sodium: ls
lowfat: lf
macaroni: mac
magnesium: mag, magn
mandarin: mand
margarita: marg
mediterranean: medit
medium: md, med
membership: mbr, mbrshp
men: mn, mns
mexican: mex
michelin: mich
microwave: mw
milk: mk, mlk
mission: msn
mixed: mxd
monterey: mont
mountain: mtn
mozzarella: moz, mozz
muffin: muf
multivitamin: multivit, mv
mushroom: mush, shroom
natural: nat, ntrl
nature: nat
nature made: nm
nature valley: nv
natures bounty: nb
natures domain: nd
neutrogena: neut, ntg
new york: ny
no antibiotics: nae
nonfat: nf
olive: olv
olive oil: oo
one a day: oad
orange: orn, orng
orange juice: oj
organic: og, or, org, orgc, orgn, orgnc
original: orig
pack: pck, pk, pkg
pajamas: pj, pjs
paper: ppr
paper towel: pt, towel
parmesan: parm
peanut: pnt, pnut
peanut butter: pb
pepper: pep, pepp, ppr
peppermint: pepmnt
pepperoni: pep, pepp
philadelphia: phil, philly
piece: pc, pcs
pineapple: pina, pnapl
pinot grigio: pg
pinot noir: pn
pistachio: pist
platinum: plat
popcorn: pop
pork: prk
potato: pot, pto, ptto
potsticker: ptstkr
pound: lbs
powder: pdr, pwd, pwdr
premium: prem, prm
prescription: rx
preserves: pres
pretzel: prtz, prz
protein: pro, prot, prtn, ptn
protein bar: pbar, prbar
pumpkin: pmpkn, pumpk
quart: qrt, qt
quarter: qtr
queen: qn
ranch: rnch
raspberry: rasp, razz
ravioli: rav
red: rd
reduced fat: rf
regular: reg
reserve: res, resv, rsv
roast: rst
roasted: rst, rstd
rotisserie: rot, roti, rotis
salad: sal, sld
salami: sal, slmi
salmon: salm, slmn
salt: slt
salted: slt, sltd
sandwich: sand, sndw, sndwch, sndwh
sauce: sc, sce
sausage: saus, sausg, sg, ssg
sauvignon: sauv
sauvignon blanc: sb
seasoning: seas, ssng
seedless: sdls
shampoo: sh, shamp, shmp
sharp: shrp
short sleeve: ss
shredded: shr, shrd, shred
shrimp: shmp, shrmp, shrp
signature: sig
single: sgl, sngl
skinless: skls, sknls, sl
slice: slc
sliced: slc, slcd, sli
small: sm, sml
smoked: smk, smkd
snack: snk, snx
sparkling: spark, spk, spkl, sprk
spinach: spin
spread: spr, sprd
spring: spr, sprg
squash: sq
stainless steel: ss
starbucks: sbux
steak: stk
stick: stix, stk
strawberry: straw, strawb, strw, strwb, stwb
sugar: sgr, sug
sugar free: sf
sweatshirt: swtshrt
sweet: sw, swt
tender: tndr
thigh: thg, thgh
tissue: tis, tiss
toilet paper: tp
tomato: tmto, tom
tomato on vine: tov
toothbrush: tb, tbrush
toothpaste: tpaste, tpst
tortilla: tort
towel: twl
tropical: trop, trp
trunature: tn
turkey: tky, trk, trky, turk
turmeric: turm
tylenol: tyl
ultra: ult
unleaded: unl
unsalted: uns, unsl, unsltd, us
unsweetened: unsw, unswt
vacuum: vac
vanilla: van, vnl
variety: var, vrty, vty
variety pack: vp
vegetable: veg, vegg
vinegar: vin, vngr
vitamin: vit, vita
vitamin c: vitc
vitamin d: vitd
water: wtr
wheat: wht
white: wh, whi, wht
whole: wh, whl
whole grain: wg
whole wheat: ww
women: wm, wmn, wmns
yellow: yel, ylw
yogurt: ygrt, ygt, yog
youth: yth
yukon gold: ykn
`;
