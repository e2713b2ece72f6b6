import { MAX_POSITION_LENGTH } from '../../src/search/position';
import type { PositionProblem } from '../../src/search/position';

export const POSITION_MESSAGES: Record<PositionProblem, string> = {
  empty: 'The position is empty. Give a latitude and a longitude.',
  missingLatitude: 'The latitude is missing.',
  missingLongitude: 'The longitude is missing.',
  ambiguousComma:
    'The comma is ambiguous: a decimal comma, or between latitude and longitude. Put a space between the two.',
  notANumber: 'The latitude or the longitude is not a number.',
  latitudeRange: 'The latitude must be between -90 and 90.',
  longitudeRange: 'The longitude must be between -180 and 180.',
  minutesRange: 'Minutes and seconds must be below 60.',
  tooManyNumbers: 'There are too many numbers. Give one latitude and one longitude.',
  linkWithoutCoordinates: 'The link holds no coordinates.',
  conflictingDirections:
    'The directions conflict or are unclear. Use N or S for the latitude, E or W for the longitude.',
  tooLong: `The text is too long: the limit is ${MAX_POSITION_LENGTH} characters.`,
};
