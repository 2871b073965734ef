declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr';
}
