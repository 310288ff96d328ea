import type { CategoryData } from '../types';

export const health: CategoryData = {
  products: `
supplement: amino, apple cider gummy, ashwagandha, berberine, biotin, calcium,
  chondroitin, collagen, coq10, creatine, curcumin, echinacea, elderberry,
  electrolyte, fiber gummy, fiber supplement, fish oil, ginkgo, ginseng,
  glucosamine, hair skin nails, hyaluronic, iron supplement, joint health,
  joint support, lutein, magnesium, melatonin, milk thistle, potassium,
  prebiotic, preworkout, probiotic, prostate, psyllium, resveratrol,
  saw palmetto, spirulina, super greens, turmeric curcumin, vitamin, zinc
vitamin: b complex, b12, d3, folic acid, multivitamin, prenatal, vitamin b,
  vitamin c, vitamin d, vitamin e
multivitamin: adult multi, daily multi, mature multi
fish oil: krill, krill oil
protein: protein powder, protein shake
protein powder: whey
protein shake: nutrition shake
medicine: allergy medicine, antacid, anti diarrheal, antibiotic, antifungal,
  cold medicine, cough drop, eye drop, gas relief, hemorrhoid, hydrocortisone,
  lactase, laxative, lidocaine, lozenge, minoxidil, motion sickness,
  nasal spray, nicotine, ointment, pain patch, pain reliever, sleep aid,
  stool softener, wart remover
pain reliever: acetaminophen, aspirin, ibuprofen, naproxen
allergy medicine: allergy, antihistamine, cetirizine, fexofenadine, fluticasone,
  loratadine
antacid: acid reducer, esomeprazole, famotidine, lansoprazole, omeprazole
cold medicine: cold flu, cough, decongestant, mucus relief, sinus
first aid: bandage, cold pack, covid test, gauze, hydrogen peroxide, knee brace,
  rubbing alcohol, thermometer
oral care: floss, mouthwash, toothbrush, toothpaste, whitening strip
floss: flosser
hair care: conditioner, dry shampoo, hair brush, hair color, hair gel,
  hair mask, hair oil, hairspray, shampoo
soap: bar soap, beauty bar, body wash, hand soap
skin care: acne, body butter, cleanser, exfoliant, eye cream, face cream,
  face mask, face serum, face wash, facial cleanser, lip balm, lotion,
  makeup remover, micellar, night cream, pimple patch, retinol, serum,
  sheet mask, sunscreen, wrinkle cream
lotion: body lotion, hand cream, moisturizing cream
makeup: concealer, eyeliner, foundation, lipstick, mascara
shaving: razor, shave gel, shaving cream
razor: razor blade, razor cartridge
feminine care: maxi pad, panty liner, tampon
wipe: baby wipe, facial wipe, flushable wipe, makeup wipe
diaper: training pants
magnesium: citrate, glycinate
baby food, baby formula, baby wash, blood pressure monitor, condom,
  contact lens, contact solution, cotton round, cotton swab, denture, deodorant,
  diaper cream, epsom salt, eyeglasses, hand sanitizer, hearing aid,
  heating pad, incontinence, insole, nail polish, perfume, pregnancy test,
  prescription, reading glasses, saline, test strip
`,
  brands: `
acetaminophen: tylenol
allergy medicine: allegra, aller clear, aller fex, aller flo, aller tec,
  benadryl, claritin, flonase, nasacort, xyzal, zyrtec
antacid: nexium, pepcid, pepto, prilosec, tums
baby formula: enfamil, kendamil, similac
baby wipe: water wipes
bandage: band aid, nexcare
cold medicine: dayquil, mucinex, nyquil, robitussin, sudafed, theraflu, vicks
collagen: vital proteins
contact lens: acuvue
contact solution: biotrue, clear care, opti free
cotton swab: q tips
cough drop: halls, ricola
deodorant: axe, degree, lume, mitchum, native, old spice, right guard, secret,
  speed stick
diaper: goodnites, huggies, pampers, pull ups
electrolyte: drip drop, liquid iv, lmnt, nuun, pedialyte
eye drop: lumify, refresh, systane, visine
feminine care: always, kotex
fiber supplement: benefiber, metamucil
floss: glide
hand sanitizer: purell
hand soap: method, mrs meyers, softsoap
ibuprofen: advil, motrin
incontinence: depend, poise
laxative: dulcolax, laxaclear, miralax
lip balm: burts bees, carmex, chapstick
lotion: aquaphor, aveeno, cerave, cetaphil, eucerin, gold bond, jergens,
  lubriderm, nivea, vaseline
medicine: abreva, afrin, alka seltzer, aspercreme, astepro, cortizone,
  dramamine, gas x, imodium, lotrimin, neilmed, preparation h, unisom, zicam,
  zzzquil
mouthwash: listerine, scope, therabreath
multivitamin: centrum, flintstones, lil critters, one a day, smarty pants
naproxen: aleve
ointment: desitin, neosporin
pain reliever: bayer, biofreeze, excedrin, icy hot, salonpas, voltaren
probiotic: align, culturelle, florastor
protein powder: ascent, dymatize, garden of life, gold standard, isopure,
  muscletech, optimum nutrition, orgain, vega
protein shake: boost, core power, ensure, fairlife chocolate, fairlife shake,
  glucerna, muscle milk, nurri, owyn, pediasure, premier, premier protein,
  slimfast
razor: bic, gillette, harrys, mach3, proglide, schick, venus
shampoo: biolage, head shoulders, herbal essences, john frieda, kerastase,
  nexxus, nizoral, ogx, olaplex, pantene, paul mitchell, pureology, redken,
  suave, tresemme
skin care: amlactin, bioderma, clinique, cosrx, elizabeth arden, estee lauder,
  garnier, kiehls, la roche posay, lancome, laneige, loreal, neutrogena, no7,
  olay, ponds, roc, shiseido, st ives, strivectin, thayers, vanicream
soap: dial, dove, dr bronner, irish spring, ivory
sunscreen: banana boat, blue lizard, coppertone, hawaiian tropic, sun bum,
  supergoop
supplement: airborne, azo, caltrate, citracal, cosamin, estroven, focus factor,
  goli, megared, move free, natrol, neuriva, nutrafol, ocuvite, osteo bi flex,
  preservision, prevagen, qunol, schiff, sports research, trunature, youtheory,
  zarbees
tampon: playtex, tampax
toothpaste: aquafresh, colgate, crest, parodontax, pronamel, sensodyne,
  toms of maine
vitamin: airborne, emergen c, nature made, natures bounty, olly, vitafusion
frontline, nicorette, rogaine
`,
  hints: `
aging, antibacterial, beauty, body, caplet, capsule, chewable, digestive, dose,
  facial, formula, gel, gummy, hair, hydration, immune, iu, joint, lash, lip,
  mcg, mg, moisturizing, nail, nasal, oral, relief, shake, shave, skin, sleep,
  softgel, strength, tabs, teeth, therapy, wellness, whitening
`,
};
