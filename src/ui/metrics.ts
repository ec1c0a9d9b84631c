export const TOUCH_TARGET = 44;
export const GUTTER = 16;
export const COLUMN_WIDTH = 720;
export const CORNER = 10;
export const LYRICS_FONT_SIZE = 20;
