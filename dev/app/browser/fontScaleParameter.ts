/** The preview's URL parameter for the system text size: 2 is 200%. */
export const FONT_SCALE_PARAMETER = 'fontScale';
