const address = new URLSearchParams(window.location.search);

const numberSetting = (name: string): number | null =>
  address.has(name) ? Number(address.get(name)) : null;

/** The preview's settings, from its address. docs/development.md lists them. */
export const settings = {
  camera: address.get('camera'),
  damagesSample: address.has('damaged'),
  freeBytes: numberSetting('freeBytes'),
  sampleJobs: numberSetting('sample'),
  samplePhotos: numberSetting('photos') ?? 9,
  sampleWorkers: numberSetting('workers') ?? undefined,
  sharesOneFile: address.get('share') === 'one',
  seed: numberSetting('seed') ?? 1,
};
