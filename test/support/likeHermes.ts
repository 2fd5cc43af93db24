// Takes away what Node has and a phone's Hermes lacks, so that relying on it fails here first.

for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete globalThis.Worker;

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locale, options = {}) {
    if (options.notation || options.signDisplay) throw new Error('Hermes on iOS lacks this option');
    super(locale, options);
  }
};

const Utf8Decoder = class extends TextDecoder {
  constructor(encoding = 'utf-8', options = undefined) {
    if (!/^utf-?8$/i.test(encoding)) throw new RangeError('Hermes decodes only UTF-8');
    super(encoding, options);
  }
};
Object.defineProperty(globalThis, 'TextDecoder', {
  value: Utf8Decoder,
  configurable: true,
  writable: true,
});
