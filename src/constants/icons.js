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
