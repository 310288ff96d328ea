import type { CategoryData } from '../types';

export const meat: CategoryData = {
  products: `
meat: beef, bison, goat, lamb, pork, poultry, ribs, veal
beef: beef ribs, beef shank, bottom round, brisket, carne asada, chuck,
  chuck roast, eye of round, eye round, flanken, ground beef, kalbi,
  london broil, oxtail, pot roast, prime rib, rib roast, round roast, shabu,
  shaved beef, short plate, short ribs, sirloin tip, steak, stew beef,
  stew meat, top round, tri tip, tripe, wagyu
steak: cap steak, filet mignon, flank, flank steak, flap meat, hanger steak,
  new york, picanha, porterhouse, ribeye, ribeye steak, sirloin, skirt steak,
  strip loin, strip steak, t bone, tenderloin, tomahawk, top sirloin
ground beef: beef patty, ground chuck, lean ground, organic ground
lamb: lamb chop, lamb leg, lamb loin, lamb rack, leg of lamb, rack of lamb
pork: country ribs, ground pork, loin chop, pork belly, pork butt, pork chop,
  pork cutlet, pork loin, pork ribs, pork roast, pork shoulder, pork sirloin,
  pork steak, pork tenderloin, rib chop
pork ribs: baby back, back ribs, spareribs, st louis
ribs: pork ribs, short ribs
poultry: chicken, cornish hen, duck, quail, turkey
chicken: chicken breast, chicken drumstick, chicken gizzard, chicken leg,
  chicken tender, chicken tenderloin, chicken thigh, chicken wing,
  ground chicken, whole chicken, whole fryer, young chicken
chicken breast: breast
chicken drumstick: drum, drumstick
chicken leg: chicken drumstick, leg quarter
chicken thigh: thigh
chicken wing: drumette, party wing, wing
turkey: fresh turkey, ground turkey, whole turkey
sausage: chorizo, italian sausage
seafood: fish, octopus, shellfish, squid
fish: ahi, ahi tuna, barramundi, branzino, catfish, char, corvina, flounder,
  grouper, haddock, halibut, hamachi, mackerel, monkfish, perch, pompano,
  rockfish, sablefish, salmon, sea bass, snapper, sole, swordfish, tilapia,
  trout, walleye, yellowfin, yellowtail
salmon: atlantic salmon, coho, king salmon, sockeye
trout: steelhead
shellfish: clam, crab, lobster, mussel, oyster, scallop
crab: crab leg, dungeness, king crab, snow crab
lobster: lobster tail
clam: littleneck, manila clam
italian sausage: hot italian, mild italian, sweet italian
`,
  brands: `
chicken: foster farms, perdue
turkey: butterball, jennie o
`,
  hints: `
angus, belly, bone in, boneless, choice, chop, cutlet, farmed, fillet, frenched,
  fryer, lean, leg, loin, marbled, prime, roast, shank, shoulder, skinless, usda
`,
};
