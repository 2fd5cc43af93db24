const FULL_WIDTH = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffe6]/g;
const EMS_PER_CHARACTER = 0.6;

/** Pads text on the left, so that its length counts each Korean or Japanese character twice. */
export const paddedToWidth = (text: string): string =>
  ' '.repeat(text.match(FULL_WIDTH)?.length ?? 0) + text;

/** Close enough to leave room for text before it is drawn. */
export const roughWidthOf = (text: string, fontSize: number): number =>
  paddedToWidth(text).length * fontSize * EMS_PER_CHARACTER;
