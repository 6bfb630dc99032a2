// The encodings that an imported text file may be read in, each with the kind of text that it is for.
// Unicode is last, as it is never what a question is about.
export const ENCODINGS = {
  'Windows-1252': 'western',
  'Windows-1250': 'central',
  MacRoman: 'western',
  'Windows-1257': 'baltic',
  'Windows-1251': 'cyrillic',
  'Windows-1253': 'greek',
  'Windows-1254': 'turkish',
  'Windows-1255': 'hebrew',
  'Windows-1256': 'arabic',
  'ISO-8859-2': 'central',
  CP850: 'western',
  Shift_JIS: 'japanese',
  GB18030: 'chinese',
  Big5: 'chinese',
  'EUC-KR': 'korean',
  'UTF-8': 'unicode',
  'UTF-16LE': 'unicode',
  'UTF-16BE': 'unicode',
};
