import { TEST_LOGIN } from '../testLogin';
import { buildPreview, servePreview } from './previewServer';

const isDemo = process.argv.includes('--demo');

buildPreview();
void servePreview(Number(process.env.PORT ?? 8080), isDemo ? 'sample=400' : undefined).then(
  ({ url }) => {
    console.log(`\nBandal is at ${url}`);
    if (isDemo) console.log(`Password: ${TEST_LOGIN.password}`);
  },
);
