import type { CategoryData } from '../types';

export const other: CategoryData = {
  products: `
gift card: cash card, egift, shop card
membership: executive membership, gold star, renewal
jewelry: bracelet, earring, necklace, pendant, watch
fee: bottle deposit, deposit, redemption value, surcharge
car wash, donation, movie ticket, postage, stamp, sunglasses, ticket, warranty
`,
  brands: '',
  hints: '',
};
