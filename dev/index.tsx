import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense } from 'react';

import { createPreview } from './preview/createPreview';
import { loadFonts } from './preview/loadFonts';
import { consumePreviewOptions } from './preview/previewOptions';

const options = consumePreviewOptions();
const preview = loadFonts().then(() => createPreview(options));

registerRootComponent(() => (
  <Suspense>
    <link rel="stylesheet" href="/preview.css" precedence="default" />
    {preview}
  </Suspense>
));
