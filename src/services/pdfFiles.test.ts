import { createCvFileName } from './pdfFiles';

test.each([
  ['Inès Marchal', 'CV-Inès-Marchal.pdf'],
  ['CV été 2027/28', 'CV-CV-été-2027-28.pdf'],
  ['Anne\t"Nina" d’Arc: 100% #1?', 'CV-Anne-Nina-d’Arc-100-1.pdf'],
  ['...', 'CV.pdf'],
])('C4: %j gives the file name %s', (fullName, expected) => {
  expect(createCvFileName(fullName)).toBe(expected);
});

test('the longest name fits in 255 bytes', () => {
  expect(Buffer.byteLength(createCvFileName('𠀀'.repeat(80)))).toBe(247);
});
