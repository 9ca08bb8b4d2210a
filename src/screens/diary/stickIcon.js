/** A slanted bar, in the Font Awesome icon format. */
export const stickIcon = {
  prefix: 'fak',
  iconName: 'stick',
  icon: [
    512,
    512,
    [],
    'e002',
    'M76 356L356 76a56.6 56.6 0 0 1 80 80L156 436a56.6 56.6 0 0 1-80-80Z',
  ],
};
