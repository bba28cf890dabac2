/** Metro resolves an audio file to the id of a bundled asset. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
