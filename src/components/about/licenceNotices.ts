import licences from '../../../assets/licences.json';

export const LICENCE_NOTICES = licences.map((notice) => ({ ...notice, id: notice.name }));

export type LicenceNotice = (typeof LICENCE_NOTICES)[number];
