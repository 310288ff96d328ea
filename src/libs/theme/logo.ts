/** A receipt with a falling arrow, in a 48 × 48 view box. The arrow is a stroke. */
export const logoPaths = {
  receipt:
    'M12 2h24a6 6 0 0 1 6 6v38l-6-4.5-6 4.5-6-4.5-6 4.5-6-4.5L6 46V8a6 6 0 0 1 6-6z',
  arrow: 'M24 11.5v19M15.5 23l8.5 8.5 8.5-8.5',
};
