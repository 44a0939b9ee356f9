export const PREVIEW_PATH = '/preview/';
export const PHONE_PATH = `${PREVIEW_PATH}phone.html`;
export const MAILBOX_PATH = '/mailbox';
