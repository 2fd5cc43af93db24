import { splitTags, uniqueTags } from '../../client/tags';
import { meansNothing, meansYes, oneLine } from './text';

const QUOTED = /(?:^|, )"((?:[^"]|"")+)"(?=,|$)/;
const OTHER_SEPARATORS = /:::|\|| \/ |(?:^|\s)#(?!\d)/g;
/** The groups that an address book puts everyone in. */
const SYSTEM_GROUP = /^(?:\* .*|my ?contacts|starred(?: in android)?|imported (?:on )?[\d/. -]+)$/i;

/** Tags as a cell lists them. One in quotes is taken whole, whatever it holds. */
export function readTagList(cell: string): string[] {
  const tags = cell.split(QUOTED).flatMap((part, at) => {
    if (at % 2 === 1) return part.replace(/""/g, '"');
    return splitTags(part.replace(OTHER_SEPARATORS, ',')).filter((tag) => !SYSTEM_GROUP.test(tag));
  });
  return uniqueTags(tags.map(oneLine));
}

const standsAlone = (tag: string) =>
  !tag.includes('"') && !meansNothing(tag) && !meansYes(tag) && readTagList(tag)[0] === tag;

export const writeTagList = (tags: readonly string[]): string =>
  tags.map((tag) => (standsAlone(tag) ? tag : `"${tag.replace(/"/g, '""')}"`)).join(', ');
