/** `top` and `bottom` are the safe areas. */
export type ScreenSize = Record<'width' | 'height' | 'top' | 'bottom', number>;

export const PHONE: ScreenSize = { width: 390, height: 844, top: 54, bottom: 34 };
export const SMALL_PHONE: ScreenSize = { width: 320, height: 568, top: 20, bottom: 0 };
const TABLET: ScreenSize = { width: 820, height: 1180, top: 24, bottom: 20 };

export const SCREEN_SIZES = [PHONE, SMALL_PHONE, TABLET];
