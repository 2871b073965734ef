declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module 'iconsax-react-native/dist/esm/*' {
  const icon: import('iconsax-react-native').Icon;
  export default icon;
}
