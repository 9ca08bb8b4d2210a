import { parseFields } from '../../src/rules/input/parseFields';
import {
  createDefaultSetupFields,
  createSetupParsers,
} from '../../src/rules/setup/fields';

/** 20 a day and a pack of 20 at 10.00 EUR, as typed. */
export const SETUP_FIELDS = {
  ...createDefaultSetupFields('IE'),
  baselineDaily: '20',
  packPrice: '10',
};

export function parseSetupFields(app, fields) {
  return parseFields(
    { ...SETUP_FIELDS, ...fields },
    createSetupParsers(app.formatter.parseMoney),
  );
}

export function completeSetup(app, fields) {
  return app.actions.finishSetup(parseSetupFields(app, fields).values);
}
