import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';
import { Suspense } from 'react';

import { createPreview } from './preview/createPreview';
import { loadFonts } from './preview/loadFonts';
import { consumePreviewOptions } from './preview/previewOptions';

const options = consumePreviewOptions();
const preview = loadFonts().then(() => createPreview(options));

registerRootComponent(() => <Suspense>{preview}</Suspense>);
