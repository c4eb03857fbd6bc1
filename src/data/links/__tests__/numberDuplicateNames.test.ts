import { numberDuplicateNames } from '../numberDuplicateNames';

const createLink = (peerId, name, day) => ({
  id: `${peerId}-${day}`,
  linkedAt: `2026-06-0${day}T10:00:00.000Z`,
  peer: { id: peerId, name },
});
const listNames = links =>
  numberDuplicateNames(links).map(link => link.peer.name);

test('peers with one name are numbered by link date, whatever the list order', () => {
  const links = [
    createLink('a', 'sam lee', 3),
    createLink('b', 'Ana', 2),
    createLink('c', 'Sam Lee', 1),
  ];
  const expectedNames = ['sam lee (2)', 'Ana', 'Sam Lee (1)'];
  expect(listNames(links)).toEqual(expectedNames);
  expect(listNames(links.toReversed())).toEqual(expectedNames.toReversed());
});

test('a peer with two links counts once', () => {
  const links = [createLink('a', 'Sam', 1), createLink('a', 'Sam', 3)];
  expect(listNames(links)).toEqual(['Sam', 'Sam']);
  expect(listNames([...links, createLink('b', 'Sam', 2)])).toEqual([
    'Sam (1)',
    'Sam (1)',
    'Sam (2)',
  ]);
});
