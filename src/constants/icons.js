/** The brand's descending steps, in the Font Awesome icon format. */
export const stepsDownIcon = {
  prefix: 'fak',
  iconName: 'steps-down',
  icon: [
    512,
    512,
    [],
    'e000',
    'M40 72H184a36 36 0 0 1 36 36V220H328a36 36 0 0 1 36 36V368H472a36 36 0 0 1 0 72H328a36 36 0 0 1-36-36V292H184a36 36 0 0 1-36-36V144H40a36 36 0 0 1 0-72Z',
  ],
};

/** Font Awesome's sun is easily mistaken for its gear. */
export const sunIcon = {
  prefix: 'fak',
  iconName: 'sun-rays',
  icon: [
    512,
    512,
    [],
    'e001',
    'M256 140a116 116 0 1 1 0 232a116 116 0 1 1 0-232ZM442 230L484 230A26 26 0 0 1 484 282L442 282A26 26 0 0 1 442 230ZM406 369L436 399A26 26 0 0 1 399 436L369 406A26 26 0 0 1 406 369ZM282 442L282 484A26 26 0 0 1 230 484L230 442A26 26 0 0 1 282 442ZM143 406L113 436A26 26 0 0 1 76 399L106 369A26 26 0 0 1 143 406ZM70 282L28 282A26 26 0 0 1 28 230L70 230A26 26 0 0 1 70 282ZM106 143L76 113A26 26 0 0 1 113 76L143 106A26 26 0 0 1 106 143ZM230 70L230 28A26 26 0 0 1 282 28L282 70A26 26 0 0 1 230 70ZM369 106L399 76A26 26 0 0 1 436 113L406 143A26 26 0 0 1 369 106Z',
  ],
};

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
