import { useEffect, useState, type ReactElement } from 'react';

import './animateInJavaScript';
import { createBrowserDevice } from './createBrowserDevice';
import { damageLog } from './damageLog';
import { drawSitePhoto } from './drawSitePhoto';
import { settings } from './settings';
import { Bandal } from '../../src/Bandal';
import { installSampleLog } from '../sample/installSampleLog';

const device = createBrowserDevice();
const { sampleJobs: jobs, samplePhotos: photos, sampleWorkers: workers, seed } = settings;
const prepared =
  jobs === null
    ? null
    : installSampleLog(device, { jobs, seed, photos, workers, jpegOf: drawSitePhoto }).then(() =>
        settings.damagesSample ? damageLog(device) : undefined,
      );

export default function PreviewApp(): ReactElement | null {
  const [ready, setReady] = useState(prepared === null);
  useEffect(() => void prepared?.finally(() => setReady(true)), []);
  return ready ? <Bandal createDevice={() => device} /> : null;
}
