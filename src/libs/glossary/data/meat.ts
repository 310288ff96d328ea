import type { CategoryData } from '../types';

export const meat: CategoryData = {
  products: `
meat: beef, bison, goat, lamb, pork, poultry, ribs, veal
beef: brisket, carne asada, chuck, chuck roast, eye of round, eye round,
  ground beef, london broil, oxtail, pot roast, prime rib, rib roast,
  round roast, shabu, short ribs, steak, stew meat, top round, tri tip, wagyu
steak: filet mignon, flank, flap meat, flat iron, new york, picanha,
  porterhouse, ribeye, sirloin, skirt steak, strip loin, strip steak,
  tenderloin, tomahawk, top sirloin
ground beef: beef patty, ground chuck, lean ground, organic ground
lamb: lamb chop, lamb leg, lamb loin, lamb rack, leg of lamb, rack of lamb
pork: ground pork, loin chop, pork belly, pork butt, pork chop, pork loin,
  pork ribs, pork shoulder, pork sirloin, pork tenderloin
pork ribs: baby back, back ribs, spareribs, st louis
ribs: pork ribs, short ribs
poultry: chicken, cornish hen, duck, turkey
chicken: chicken breast, chicken drumstick, chicken leg, chicken tender,
  chicken tenderloin, chicken thigh, chicken wing, ground chicken,
  whole chicken, whole fryer
chicken breast: breast
chicken drumstick: drum, drumstick
chicken leg: chicken drumstick, leg quarter
chicken thigh: thigh
chicken wing: drumette, party wing, wing
turkey: ground turkey, whole turkey, fresh turkey
sausage: bratwurst, chorizo, italian sausage
seafood: fish, octopus, shellfish, squid
fish: ahi, branzino, catfish, flounder, haddock, halibut, rockfish, salmon,
  sea bass, snapper, sole, swordfish, tilapia, trout
salmon: atlantic salmon, coho, king salmon, sockeye
trout: steelhead
shellfish: clam, crab, lobster, mussel, oyster, scallop
crab: crab leg, dungeness, king crab, snow crab
lobster: lobster tail
`,
  brands: `
chicken: foster farms, perdue
turkey: butterball, jennie o
`,
  hints: `
angus, bone in, boneless, choice, chop, cutlet, farmed, fillet, fryer, leg,
  loin, prime, roast, shank, shoulder, skinless, usda
`,
};
