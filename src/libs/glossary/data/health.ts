import type { CategoryData } from '../types';

export const health: CategoryData = {
  products: `
supplement: amino, apple cider gummy, ashwagandha, astaxanthin, beet root,
  berberine, biotin, calcium, chondroitin, collagen, colostrum, coq10, creatine,
  curcumin, echinacea, elderberry, electrolyte, fiber gummy, fiber supplement,
  fish oil, ginkgo, ginseng, glucosamine, glutathione, greens powder,
  hair skin nails, hyaluronic, iron supplement, joint health, joint support,
  lions mane, lutein, lysine, magnesium, melatonin, milk thistle, moringa,
  niacin, potassium, prebiotic, preworkout, probiotic, prostate, psyllium,
  quercetin, resveratrol, saw palmetto, selenium, spirulina, super greens,
  theanine, turmeric curcumin, ubiquinol, vitamin, zinc
vitamin: b complex, b12, d3, folic acid, multivitamin, prenatal, vitamin b,
  vitamin c, vitamin d, vitamin e
multivitamin: adult multi, daily multi, mature multi
fish oil: krill, krill oil
protein: protein powder, protein shake
protein powder: whey
protein shake: nutrition shake
medicine: allergy medicine, antacid, anti diarrheal, antibiotic, antifungal,
  cold medicine, cough drop, diclofenac, diphenhydramine, docusate, eye drop,
  gas relief, guaifenesin, hemorrhoid, hydrocortisone, lactase, laxative,
  lidocaine, loperamide, lozenge, meclizine, minoxidil, motion sickness,
  nasal spray, nicotine, ointment, pain patch, pain reliever, simethicone,
  sleep aid, stool softener, wart remover
pain reliever: acetaminophen, aspirin, ibuprofen, naproxen
allergy medicine: allergy, antihistamine, cetirizine, fexofenadine, fluticasone,
  loratadine
antacid: acid reducer, esomeprazole, famotidine, lansoprazole, omeprazole
cold medicine: cold flu, cough, decongestant, mucus relief, sinus, vapor rub
first aid: bandage, cold pack, covid test, gauze, hydrogen peroxide, knee brace,
  rubbing alcohol, thermometer, witch hazel
oral care: dental pick, floss, mouthwash, night guard, toothbrush, toothpaste,
  whitening strip
floss: flosser
hair care: conditioner, detangler, dry shampoo, hair brush, hair color,
  hair gel, hair mask, hair mousse, hair oil, hairspray, shampoo
soap: bar soap, bath bomb, beauty bar, body wash, bubble bath, hand soap
skin care: acne, body butter, body oil, body scrub, ceramide, cleanser,
  cleansing oil, exfoliant, eye cream, eye patch, face cream, face mask,
  face serum, face wash, facial cleanser, lip balm, lotion, makeup remover,
  micellar, niacinamide, night cream, pimple patch, retinol, serum, sheet mask,
  snail mucin, sun stick, sunscreen, towelette, wrinkle cream
lotion: body cream, body lotion, hand cream, moisturizing cream
makeup: concealer, eyeliner, foundation, lipstick, mascara
shaving: razor, shave cream, shave gel, shaving cream
razor: razor blade, razor cartridge
feminine care: maxi pad, panty liner, tampon
wipe: baby wipe, facial wipe, flushable wipe, makeup wipe
diaper: training pants
magnesium: citrate, glycinate
hair color: hair dye
laxative: senna
baby food, baby formula, baby wash, blood pressure monitor, body spray, condom,
  contact lens, contact solution, cotton round, cotton swab, denture, deodorant,
  diaper cream, ear plug, epsom salt, eyeglasses, foot cream, hair care,
  hand sanitizer, hearing aid, heating pad, incontinence, insole, lubricant,
  nail clipper, nail polish, nasal strip, nursing pad, perfume, pregnancy test,
  prescription, reading glasses, saline, shaving, shaving foam, test kit,
  test strip, tweezers, wipe
`,
  brands: `
acetaminophen: tylenol
allergy medicine: allegra, aller clear, aller fex, aller flo, aller tec,
  benadryl, claritin, flonase, nasacort, xyzal, zyrtec
antacid: gaviscon, nexium, pepcid, pepto, prilosec, rolaids, tums
baby formula: enfamil, kendamil, similac
baby wipe: water wipes
bandage: band aid, nexcare
cold medicine: cepacol, dayquil, delsym, mucinex, nyquil, robitussin, sudafed,
  theraflu, vicks
collagen: vital proteins
condom: durex, trojan
contact lens: acuvue
contact solution: biotrue, clear care, opti free
cotton round: swisspers
cotton swab: q tips
cough drop: halls, ricola
denture: fixodent, polident
deodorant: axe, degree, lume, mitchum, native, old spice, right guard, secret,
  speed stick
diaper: goodnites, huggies, luvs, pampers, pull ups
electrolyte: drip drop, liquid iv, lmnt, nuun, pedialyte
eye drop: lumify, refresh, systane, visine
feminine care: always, carefree, kotex, stayfree
fiber supplement: benefiber, metamucil
floss: glide, plackers
hair color: clairol, just for men
hand sanitizer: purell
hand soap: method, mrs meyers, softsoap
ibuprofen: advil, motrin
incontinence: depend, poise, tena
laxative: dulcolax, laxaclear, miralax
lip balm: blistex, burts bees, carmex, chapstick, eos
lotion: aquaphor, aveeno, bio oil, cerave, cetaphil, curel, eucerin, gold bond,
  jergens, lubriderm, nivea, okeeffes, vaseline
makeup: covergirl, maybelline, revlon
medicine: abreva, afrin, alka seltzer, aspercreme, astepro, beano, cortizone,
  dramamine, gas x, imodium, lotrimin, neilmed, preparation h, unisom, zicam,
  zzzquil
mouthwash: listerine, scope, therabreath
multivitamin: centrum, flintstones, lil critters, one a day, smarty pants
naproxen: aleve
ointment: desitin, neosporin
oral care: biotene
pain reliever: bayer, bengay, biofreeze, excedrin, icy hot, midol, salonpas,
  thermacare, tiger balm, voltaren
probiotic: align, culturelle, florastor
protein powder: ascent, dymatize, garden of life, gold standard, isopure,
  muscle pharm, muscletech, optimum nutrition, orgain, vega
protein shake: boost, core power, ensure, fairlife chocolate, fairlife shake,
  glucerna, muscle milk, nurri, owyn, pediasure, premier, premier protein,
  slimfast
razor: bic, gillette, harrys, mach3, proglide, schick, venus
shampoo: aveda, biolage, biosilk, head shoulders, herbal essences, john frieda,
  kenra, kerastase, kristin ess, living proof, moroccanoil, nexxus, nioxin,
  nizoral, ogx, olaplex, pantene, paul mitchell, pureology, redken, selsun,
  suave, tresemme
skin care: amlactin, anua, beauty of joseon, bioderma, clinique, cosrx,
  drunk elephant, elizabeth arden, estee lauder, garnier, innisfree, kiehls,
  la roche posay, lancome, laneige, loreal, mederma, medicube, mediheal, murad,
  neutrogena, no7, olay, panoxyl, perricone, ponds, roc, shiseido, st ives,
  strivectin, sulwhasoo, thayers, vanicream
soap: dial, dove, dr bronner, dr squatch, irish spring, ivory, lever 2000,
  safeguard
sunscreen: alba, australian gold, banana boat, blue lizard, coppertone, eltamd,
  hawaiian tropic, sun bum, supergoop
supplement: airborne, azo, caltrate, cholestoff, citracal, cosamin, estroven,
  focus factor, goli, hydroxycut, megared, move free, natrol, neuriva,
  nordic naturals, nutrafol, ocuvite, osteo bi flex, preservision, prevagen,
  qunol, schiff, solgar, sports research, sundown, trunature, viviscal, webber,
  youtheory, zarbees
tampon: playtex, tampax
toothpaste: aquafresh, colgate, crest, parodontax, pronamel, sensodyne,
  toms of maine
vitamin: airborne, emergen c, nature made, natures bounty, olly, vitafusion
frontline, nicorette, rogaine
`,
  hints: `
aging, antibacterial, arthritis, beauty, body, caplet, capsule, chewable,
  cleansing, digestive, dose, facial, formula, gel, gummy, hair, hydration,
  immune, iu, joint, lash, lip, mcg, mg, moisturizing, nail, nasal, oral, otc,
  relief, shake, shave, skin, sleep, softgel, strength, sublingual, tabs, teeth,
  therapy, topical, wellness, whitening
`,
};
