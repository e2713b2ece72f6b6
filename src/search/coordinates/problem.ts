export type PositionProblem =
  | 'empty'
  | 'missingLatitude'
  | 'missingLongitude'
  | 'ambiguousComma'
  | 'notANumber'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'minutesRange'
  | 'tooManyNumbers'
  | 'linkWithoutCoordinates'
  | 'conflictingDirections'
  | 'tooLong';
