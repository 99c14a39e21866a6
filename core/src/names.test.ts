import { createShortNames, foldName, surnameOf } from './names';

test.each([
  ['Kerem Aydın', 'kerem aydin'],
  ['İLKER ŞAHİN', 'ilker sahin'],
  ['Đorđe Petrač', 'dorde petrac'],
  ['Łukasz Wróbel', 'lukasz wrobel'],
  ['Søren Weiß', 'soren weiss'],
  ['The\u0301o Dumont', 'theo dumont'],
  ['José Núñez-Gil', 'jose nunez gil'],
  ['  C.  Jones,\u00a0Jr. ', 'c jones jr'],
  ['Νίκος', 'νικος'],
  ['', ''],
])('foldName(%j) is %j', (name, expected) => {
  expect(foldName(name)).toBe(expected);
});

test.each(["'", '’', '‘', 'ʼ', '`', '´'])('foldName drops the apostrophe %s', (apostrophe) => {
  expect(foldName(`O${apostrophe}Rourke`)).toBe('orourke');
});

test.each([
  ['Tiago Serrano', 'Serrano'],
  ['Nuno De Sousa', 'De Sousa'],
  ['Sean O’Rourke Jr.', 'O’Rourke Jr.'],
  ['Nuno J De Sousa', 'De Sousa'],
  ['Marquinhos', 'Marquinhos'],
])('surnameOf(%j) is %j', (name, expected) => {
  expect(surnameOf(name)).toBe(expected);
});

test.each([
  [
    ['Ada Vidal', 'Chris Jones'],
    ['Vidal', 'Jones'],
  ],
  [
    ['Kai Jones', 'Chris Jones'],
    ['K. Jones', 'C. Jones'],
  ],
  [
    ['Kai Jones', 'Chris Jones', 'Carl Jones'],
    ['K. Jones', 'Chris Jones', 'Carl Jones'],
  ],
])('the short names of %j are %j', (names, expected) => {
  expect([...createShortNames(names).values()]).toEqual(expected);
});
