/** A beginner's drill explains each `term` that starts a word in its text. */
export const glossary = [
  { term: 'Anchor', meaning: 'where your drawing hand rests on your face.' },
  {
    term: 'Boss',
    meaning: 'the block that stops your arrows. A bare one has no paper face.',
  },
  { term: 'End', meaning: 'the arrows that you shoot before collecting them.' },
  { term: 'Gold', meaning: 'the yellow middle of the face.' },
  { term: 'Let down', meaning: 'ease the string forward without shooting.' },
  {
    term: 'Nock',
    meaning: 'the clip at the back of an arrow, or to clip it on the string.',
  },
  { term: 'Riser', meaning: 'the rigid middle of the bow, with the grip.' },
  {
    term: 'Tab',
    meaning: 'the leather pad that protects your string fingers.',
  },
];
