import { parseEmail, parseSignInCode } from './signInInput';

it.each([' Sam@Example.com\n', '\u202asam@example.com\u202c', 'sam＠example.com'])(
  'normalises the address %j',
  text => {
    expect(parseEmail(text)).toBe('sam@example.com');
  },
);

it.each(['', 'sam', 'sam@example', 'sam@example..com', 'sam@example,com', 's am@example.com'])(
  'refuses the address %j',
  text => {
    expect(parseEmail(text)).toBeNull();
  },
);

it.each(['481 923', '481-923\n', '４８１９２３', 'For 10 minutes, your code is 481923.'])(
  'reads the code in %j',
  text => {
    expect(parseSignInCode(text)).toBe('481923');
  },
);
