// The values of section 4.4.5 in the zip specification (APPNOTE.TXT).
export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
