/**
 * `expansion: abbreviations`. Plain truncations and dropped vowels are resolved
 * by rule; list those that are irregular, very short or ambiguous. Of several
 * expansions of one abbreviation, the context decides, then the more common word.
 */
export const abbreviations = `
advanced: adv
albacore: alb
almond: alm, almd
aluminum: alum
american: amer
antibiotic free: abf
apple: apl, appl
apple cider vinegar: acv
assorted: ast, asst, asstd, astd
atlantic: atl
avocado: avo, avoc
bacon: bcn
bag: bg
banana: ban, bnna
bar: br
barbecue: bbq
bath tissue: bath
battery: bat, batt, btry
bean: bn
beef: bf
berry: bry, brry
beverage: bev
black: bk, blk
blend: bld, blnd
blue: blu
blueberry: blub, blueb, blubry
bone in: bi
boneless: bnl, bnls, bls
boneless skinless: bs, bnsk, blsl
bottle: btl
box: bx
bread: brd
breakfast: bfast, bkfst, brkfst
breast: brs, brst, bst
broccoli: broc, brocc
brown: brn, brwn
butter: btr, bttr, butr, butt
cabernet: cab
cage free: cf
california: ca, cal, cali
calvin klein: ck
cauliflower: caul, cauli
chardonnay: chard
cheddar: chd, ched, chdr, chedd
cheese: ch, chs, chse, chz, chez
chicken: chk, chkn, chic, chick, chix, chx, ckn, chck, ck
chip: chp
chocolate: cho, choc, choco, chc
choice: chc
christmas: xmas
cinnamon: cin, cinn
clean: cln
coconut: coco, ccnt
coffee: cof, coff, cfe
conditioner: cond
cooked: ckd
cookie: cky, ckie
count: ct, cnt
cracker: crk, crkr, crckr
cranberry: cran
cream: cr, crm
creamer: crmr
cucumber: cuke, cuc
dark: dk, drk
deodorant: deo, deod
detergent: det, deterg
dishwasher: dw
double: dbl
dozen: doz, dz
dressing: drs, drsg
drink: drk, drnk
extra: ex, xtr, xtra
extra large: xl, xlg, xxl
extra virgin: ev, xv
extra virgin olive oil: evoo
fabric: fab
fat free: ff
fillet: flt, fil
flour: flr
food: fd
foster farms: ff
free range: fr
french: fr, frn, frnch
fresh: frs, frsh
frozen: frz, frzn, fz, fzn, froz, iqf
fruit: frt
gallon: gal, gl
garlic: gar, garl, grlc
gift card: gc
gluten free: gf
granola: gran, grnla
grape: grp
greek: gk, grk
green: grn
grain: grn
ground: gr, grd, grnd, gnd
guacamole: guac
half and half: hh
heavy: hvy
heavy duty: hd
high efficiency: he
honey: hny
ice cream: ic
italian: ital, itl
jacket: jkt, jckt
jalapeno: jal, jalap
juice: jc, jce
kirkland signature: ks, kirk
ladies: lds, lad
large: lg, lrg, lge
laundry: ldry, lndry, laun
lemon: lem, lmn
light: lt, lgt
liquid: liq, lqd
liter: ltr
long sleeve: ls
lowfat: lf
macaroni: mac
medium: md, med
membership: mbr, mbrshp
men: mn, mns
mexican: mex
milk: mk, mlk
mixed: mxd
monterey: mont
mountain: mtn
mozzarella: moz, mozz
multivitamin: mv, multivit
mushroom: mush, shroom
natural: nat, ntrl
nature made: nm
new york: ny
nonfat: nf
olive: olv
olive oil: oo
orange: orng, orn
orange juice: oj
organic: og, or, org, orgc, orgn, orgnc
original: orig
pack: pk, pck, pkg
pajamas: pj, pjs
paper: ppr, pap
paper towel: pt
parmesan: parm
peanut: pnt, pnut
peanut butter: pb
pepper: pep, ppr, pepp
pepperoni: pep, pepp
philadelphia: phil, philly
piece: pc, pcs
pineapple: pina, pnapl
pork: prk
potato: pot, pto, ptto
pound: lbs
powder: pdr, pwd, pwdr
premium: prem, prm
prescription: rx
protein: pro, prot, prtn, ptn
quart: qt
quarter: qtr
queen: qn
raspberry: rasp, razz
reduced fat: rf
regular: reg
roast: rst
roasted: rst, rstd
rotisserie: rot, roti, rotis
salad: sld, sal
salmon: salm, slmn
salted: sltd
sandwich: sand, sndw, sndwch
sauce: sc, sce
sausage: saus, ssg, sausg
sauvignon: sauv
seasoning: seas, ssng
seedless: sdls
short sleeve: ss
shredded: shr, shrd, shred
shrimp: shmp, shrmp
signature: sig
skinless: skls, sknls
sliced: sl, slc, slcd, sli
small: sm, sml
smoked: smk, smkd
sparkling: spk, spkl, sprk, spark
spinach: spin
spring: spr, sprg
stainless steel: ss
starbucks: sbux
steak: stk
stick: stk, stix
strawberry: straw, strw, strwb, strawb
sugar: sgr, sug
sugar free: sf
sweet: sw, swt
tender: tndr
thigh: thg, thgh
tissue: tis, tiss
toilet paper: tp
tomato: tom, tmto
tomato on vine: tov
toothbrush: tb
toothpaste: tpaste, tpst
tortilla: tort
towel: twl
turkey: tky, trk, trky, turk
ultra: ult
unleaded: unl
unsalted: uns, unsltd
unsweetened: unsw, unswt
vacuum: vac
vanilla: van, vnl
variety: var, vty, vrty
variety pack: vp
vegetable: veg, vegg
vitamin: vit, vita
water: wtr
wheat: wht
white: wh, wht, whi
whole: wh, whl
whole wheat: ww
women: wm, wmn, wmns
yellow: yel, ylw
yogurt: yog, ygt, ygrt
`;
