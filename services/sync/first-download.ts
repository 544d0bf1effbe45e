import { defineSetting } from '../database/settings';

/** Whether this device has ever pulled the account to its end. It stays true while everything is pulled again. */
export const FIRST_DOWNLOAD_ENDED = defineSetting('firstDownloadEnded', false);
