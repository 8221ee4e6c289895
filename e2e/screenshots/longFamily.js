import {
  MAX_CHILD_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SUPPLY_COUNT,
  MAX_SUPPLY_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/constants/limits';

const FILLERS = {
  ja: '全校縦割り班による春の親子交流遠足と保護者説明会',
  en: 'Whole School Spring Walk and Welcome Meeting ',
};

/** A family whose every text and list is as long as allowed, as `seedRecords` takes it. */
export function createLongFamily(language) {
  const fillText = (prefix, length) => prefix.padEnd(length, FILLERS[language]);
  const children = [1, 2, 3].map((number) => fillText(`${number} `, MAX_CHILD_NAME_LENGTH));
  const supplies = Array.from({ length: MAX_SUPPLY_COUNT }, (_, index) =>
    fillText(`${index + 1} `, index % 3 === 0 ? MAX_SUPPLY_LABEL_LENGTH : 6),
  );
  const events = [MAX_SUPPLY_COUNT, 12, 0, 0, 0].map((checkedCount, index) => ({
    title: fillText(`${index + 1} `, MAX_TITLE_LENGTH),
    dueDate: '2027-05-19',
    time: '10:30',
    note: fillText('', MAX_NOTE_LENGTH),
    child: children[index % children.length],
    supplies,
    checkedCount,
  }));
  return { children, events };
}
