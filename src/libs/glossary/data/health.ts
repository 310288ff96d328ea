import type { CategoryData } from '../types';

export const health: CategoryData = {
  products: `
supplement: ashwagandha, biotin, calcium, chondroitin, collagen, coq10,
  creatine, elderberry, electrolyte, fiber supplement, fish oil, glucosamine,
  iron supplement, lutein, magnesium, melatonin, prebiotic, probiotic,
  psyllium, curcumin, vitamin, zinc
vitamin: b12, b complex, d3, folic acid, multivitamin, prenatal, vitamin b,
  vitamin c, vitamin d, vitamin e
multivitamin: adult multi, daily multi, mature multi
fish oil: krill oil, krill, omega
protein: protein bar, protein powder, protein shake
protein powder: whey
protein shake: nutrition shake
medicine: allergy medicine, antacid, antibiotic, cold medicine, cough drop,
  eye drop, hydrocortisone, laxative, lidocaine, minoxidil, nasal spray,
  nicotine, ointment, pain reliever, sleep aid, stool softener
pain reliever: acetaminophen, aspirin, ibuprofen, naproxen
allergy medicine: allergy, antihistamine, cetirizine, fexofenadine,
  fluticasone, loratadine
antacid: acid reducer, esomeprazole, famotidine, lansoprazole, omeprazole
cold medicine: cold flu, cough, decongestant, mucus relief, sinus
first aid: bandage, gauze, hydrogen peroxide, rubbing alcohol, thermometer
oral care: floss, mouthwash, toothbrush, toothpaste, whitening strip
floss: flosser, water flosser
toothbrush: brush head
hair care: conditioner, dry shampoo, hair color, hair dryer, hairspray, shampoo
soap: bar soap, beauty bar, body wash, hand soap
skin care: cleanser, eye cream, face cream, face mask, face wash, lip balm,
  lotion, makeup remover, micellar, night cream, retinol, serum, sunscreen
lotion: body lotion, hand cream, moisturizing cream
makeup: concealer, eyeliner, foundation, lipstick, mascara
shaving: razor, shave gel, shaver, shaving cream, trimmer
razor: razor blade
feminine care: maxi pad, panty liner, tampon
wipe: baby wipe, facial wipe, flushable wipe
diaper: training pants
baby formula, blood pressure monitor, condom, contact lens, contact solution,
  cotton swab, deodorant, epsom salt, eyeglasses, hand sanitizer, hearing aid,
  heating pad, incontinence, perfume, prescription, reading glasses, saline
`,
  brands: `
acetaminophen: tylenol
allergy medicine: allegra, aller clear, aller fex, aller flo, aller tec,
  benadryl, claritin, flonase, nasacort, xyzal, zyrtec
antacid: nexium, pepcid, pepto, prilosec, tums
baby formula: enfamil, kendamil, similac
bandage: band aid, nexcare
cold medicine: dayquil, mucinex, nyquil, robitussin, sudafed, theraflu, vicks
contact lens: acuvue
contact solution: biotrue, clear care, opti free
cotton swab: q tips
cough drop: halls, ricola
deodorant: degree, old spice, secret, speed stick
diaper: goodnites, huggies, pampers, pull ups
electrolyte: liquid iv, nuun, pedialyte
eye drop: lumify, refresh, systane, visine
feminine care: always, kotex
tampon: playtex, tampax
fiber supplement: benefiber, metamucil
floss: glide, waterpik
hand sanitizer: purell
hand soap: method, mrs meyers, softsoap
ibuprofen: advil, motrin
incontinence: depend, poise
laxative: dulcolax, laxaclear, miralax
lip balm: burts bees, carmex, chapstick
lotion: aquaphor, aveeno, cerave, cetaphil, eucerin, gold bond, jergens,
  lubriderm, nivea, vaseline
mouthwash: listerine, scope, therabreath
multivitamin: centrum, flintstones, lil critters, one a day, smarty pants
naproxen: aleve
ointment: neosporin, desitin
pain reliever: bayer, biofreeze, excedrin, icy hot, salonpas, voltaren
probiotic: align, culturelle, florastor
protein bar: barebells, built bar, fitcrunch, perfect bar, pure protein, quest,
  rxbar
protein powder: optimum nutrition, orgain
collagen: vital proteins
protein shake: boost, core power, ensure, muscle milk, pediasure,
  premier protein, premier
razor: bic, gillette, harrys, schick, venus
shampoo: head shoulders, herbal essences, nexxus, pantene, redken, suave,
  tresemme
shaver: braun, norelco
skin care: clinique, cosrx, laneige, loreal, neutrogena, olay, roc, strivectin
soap: dial, dove, dr bronner, irish spring, ivory
sunscreen: banana boat, coppertone, sun bum, supergoop
supplement: move free, natrol, osteo bi flex, preservision, qunol, trunature,
  youtheory
toothbrush: oral b, sonicare
toothpaste: colgate, crest, pronamel, sensodyne
vitamin: airborne, emergen c, nature made, natures bounty, olly, vitafusion
frontline, nicorette, rogaine
`,
  hints: `
beauty, body, caplet, capsule, chewable, facial, formula, gel, gummy, hair,
  hydration, immune, mcg, mg, moisturizing, nasal, relief, shake, shave, skin,
  softgel, strength, tabs, whitening
`,
};
