import { RecordMap } from '../domain/model/RecordMap';

// Compares record maps as `Map`s are compared: by their entries, in any order.
expect.addEqualityTesters([
  function areRecordMapsEqual(first, second, testers) {
    if (!(first instanceof RecordMap || second instanceof RecordMap)) return undefined;
    return this.equals(new Map(first), new Map(second), testers);
  },
]);
