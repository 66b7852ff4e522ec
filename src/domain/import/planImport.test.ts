import { strToU8 } from 'fflate';

import { runTaskSync } from '../task';
import { parsePlaceFile } from './parsePlaceFile';
import { planImport } from './planImport';

const planTable = (text) => runTaskSync(planImport(parsePlaceFile('a.csv', strToU8(text)), []));

test('adds the city and the country to the address of a row without coordinates', () => {
  const { unlocatedRows } = planTable(`Name,Address,City,Country
Costa,1 High St,Oxford,UK
Costa,1 High St,Bath,
Costa,"2 High St, Bath",Bath,`);
  expect(unlocatedRows.map((row) => row.address)).toEqual([
    '1 High St, Oxford, UK',
    '1 High St, Bath',
    '2 High St, Bath',
  ]);
});

test('names a row without a name after its address, on one line', () => {
  const { unlocatedRows } = planTable('Name,Address\n,"1 High St\nBath"');
  expect(unlocatedRows).toMatchObject([{ name: '1 High St Bath' }]);
});
