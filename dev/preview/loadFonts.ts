import { Asset } from 'expo-asset';
import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semiboldFont from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { FONT_FAMILY, FONT_WEIGHTS } from '../../src/ui/theme/tokens';

const FONT_ASSETS = {
  [FONT_WEIGHTS.regular]: regularFont,
  [FONT_WEIGHTS.semibold]: semiboldFont,
  [FONT_WEIGHTS.bold]: boldFont,
};

/** Declares the faces that `app.config.ts` embeds in the phone app. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONT_ASSETS).map(
    ([weight, asset]) => new FontFace(FONT_FAMILY, `url("${Asset.fromModule(asset).uri}")`, { weight }),
  );
  for (const face of await Promise.all(faces.map((face) => face.load()))) document.fonts.add(face);
}
