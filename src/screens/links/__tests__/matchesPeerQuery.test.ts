import { matchesPeerQuery } from '../matchesPeerQuery';

const PEERS = [
  { name: 'Inês O’Brien', bowType: 'compound', level: 'competitive' },
  { name: 'Peter Lindqvist', bowType: 'compound', level: 'beginner' },
  { name: '김우진', bowType: 'recurve', level: 'beginner' },
];

test.each([
  ['', [0, 1, 2]],
  [' INES ', [0]],
  ["o'brien, inês", [0]],
  ['pet', [1]],
  ['우진', [2]],
  ['compound', [0, 1]],
  ['beginners', [1, 2]],
  ['beginner rec', [2]],
  ['.*', []],
])('the query "%s" matches the peers at %j', (query, expectedIndexes) => {
  expect(PEERS.filter(peer => matchesPeerQuery({ peer }, query))).toEqual(
    expectedIndexes.map(index => PEERS[index]),
  );
});
