import { MEASUREMENT_TYPES, READINGS, type MeasurementValues, type ReadingName } from './readings';

const READING_NAMES = Object.keys(READINGS);
const USAGE = `usage: npm run station -- MEMBER_CODE [${READING_NAMES.join(' | ')} | TYPE=VALUE ...]`;

function parseValues(argument: string): MeasurementValues {
  if (READING_NAMES.includes(argument)) {
    return READINGS[argument as ReadingName];
  }
  const [, name, value] = /^(\w+)=(\d+(?:\.\d+)?)$/.exec(argument) ?? [];
  const type = MEASUREMENT_TYPES.find(candidate => candidate === name);
  if (!type) {
    throw new Error(
      `argument "${argument}" is not a reading name or TYPE=VALUE; TYPE is one of ${MEASUREMENT_TYPES.join(', ')}`,
    );
  }
  return { [type]: Number(value) };
}

/** Without values, the reading is a blood pressure of 150/95. */
export function parseArguments(args: string[]): { memberCode: string; values: MeasurementValues } {
  const [memberCode, ...valueArguments] = args;
  if (!memberCode) {
    throw new Error(USAGE);
  }
  const values =
    valueArguments.length > 0
      ? Object.assign({}, ...valueArguments.map(parseValues))
      : READINGS.high;
  return { memberCode, values };
}
