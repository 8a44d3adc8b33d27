export type SmsCommand = 'stop' | 'start' | 'help';

const STOP_KEYWORDS = [
  'STOP',
  'STOPALL',
  'UNSUBSCRIBE',
  'CANCEL',
  'END',
  'QUIT',
  'REVOKE',
  'OPTOUT',
  'ALTO',
  'BAJA',
  'CANCELAR',
  'PARAR',
];
/** These also count at the start of a sentence. "Cancel my pickup" and "End of the hall" do not. */
const STOP_FIRST_WORDS = ['STOP', 'UNSUBSCRIBE'];
const START_KEYWORDS = ['START', 'UNSTOP'];
const HELP_KEYWORDS = ['HELP', 'AYUDA'];

/** Returns the command in a resident's text, ignoring case, spaces and punctuation. */
export function parseSmsCommand(text: string): SmsCommand | null {
  const words = text.toUpperCase().match(/[\p{Letter}\p{Number}]+/gu);
  if (!words) {
    return null;
  }
  const keyword = words.join('');
  if (STOP_KEYWORDS.includes(keyword) || STOP_FIRST_WORDS.includes(words[0])) {
    return 'stop';
  }
  if (START_KEYWORDS.includes(keyword)) {
    return 'start';
  }
  return HELP_KEYWORDS.includes(keyword) ? 'help' : null;
}
