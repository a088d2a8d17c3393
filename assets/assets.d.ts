// On phones, Metro turns a bundled file into its number in the asset registry.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
